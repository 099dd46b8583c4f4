import { fireEventAsync, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError } from '@dev/fake-api';

import { ChangePasswordRow } from './change-password-row';

jest.useFakeTimers();

async function submitPassword(newPassword, options) {
  const app = await renderScreen(<ChangePasswordRow />, options);
  await pressButton('Change password');
  await fillField('Current password', 'old password');
  await fillField('New password', newPassword);
  await pressButton('Save');
  return app;
}

it('sends both passwords as typed', async () => {
  const { api } = await submitPassword(' new password ');

  await screen.findByText('Password changed');
  expect(api.getRequests('changePassword')).toMatchObject([
    { body: { currentPassword: 'old password', newPassword: ' new password ' } },
  ]);
});

it("submits from the keyboard's Go key", async () => {
  await renderScreen(<ChangePasswordRow />);
  await pressButton('Change password');
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');

  await fireEventAsync(screen.getByLabelText('New password'), 'submitEditing');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('rejects a short new password', async () => {
  await submitPassword('short');

  expect(await screen.findByHintText('Use at least 8 characters.')).toHaveDisplayValue('short');
});

it('shows a wrong current password beside its field', async () => {
  const error = buildApiError(400, 'wrong_password', 'currentPassword');

  await submitPassword('new password', { prepareApi: (api) => api.fail('changePassword', error) });

  expect(await screen.findByHintText(/isn't your/)).toHaveDisplayValue('old password');
});

it('is disabled while offline', async () => {
  await renderScreen(<ChangePasswordRow />, { hasNetwork: false });

  expect(await screen.findByRole('button', { disabled: true })).toBeOnTheScreen();
});
