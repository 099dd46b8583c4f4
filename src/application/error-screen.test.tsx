import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { renderScreen } from '@/lib/test-utils';

it('shows the error screen after a render error and recovers on Restart', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  await renderScreen(<Content />);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getText.mockReturnValue('Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
