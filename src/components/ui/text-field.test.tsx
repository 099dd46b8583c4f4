import '@/lib/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from './text-field';

it('replaces the hint with the error', () => {
  render(<TextField label="Name" hint="Shown to your team" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(screen.queryByText('Shown to your team')).toBeNull();
});

it('reveals a password on request', async () => {
  render(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
