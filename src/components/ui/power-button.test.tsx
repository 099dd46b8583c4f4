import { render, screen } from '@testing-library/react-native';

import { PowerButton } from './power-button';

it('is a checked switch while on', () => {
  render(<PowerButton label="Lights" isOn onPress={jest.fn()} />);

  expect(screen.getByRole('switch', { name: 'Lights' })).toBeChecked();
});

it('is busy and disabled while loading', () => {
  render(<PowerButton label="Lights" isOn isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('switch', { busy: true })).toBeDisabled();
});
