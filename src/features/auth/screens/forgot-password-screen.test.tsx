import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, NETWORK_ERROR } from '@dev/fake-api';

jest.useFakeTimers();

const email = 'minh@example.com';
const password = 'new password';

async function openScreen() {
  const app = await renderApp({ adapters: { token: null } });
  await fillField('E-mail', ' Minh@Example.com ');
  await pressButton('Forgot password?');
  return app;
}

async function submitCode(code) {
  await pressButton('I already have a code');
  await fillField('Code', code);
  await fillField('New password', password);
  await pressButton('Save and sign in');
}

it('requests a code for the address from Sign in without confirming the account', async () => {
  const { api } = await openScreen();

  await pressButton('Send code');

  await screen.findByText(/^If minh@example.com has an account/);
  expect(api.getRequests('requestPasswordReset')).toMatchObject([{ body: { email } }]);
});

it('requests another code', async () => {
  const { api } = await openScreen();
  await pressButton('Send code');

  await pressButton('Send again');

  await screen.findByText('New code requested');
  expect(api.getRequests('requestPasswordReset')).toHaveLength(2);
});

it('shows a failed request', async () => {
  const { api } = await openScreen();
  api.fail('requestPasswordReset', NETWORK_ERROR);

  await pressButton('Send code');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

it('resets the password with the normalised code and signs in', async () => {
  const { api } = await openScreen();

  await submitCode(' abcd 2345 wxyz');

  await screen.findByText('Your sites');
  expect(api.getRequests('resetPassword')).toMatchObject([
    { body: { email, password, code: 'ABCD-2345-WXYZ' } },
  ]);
});

it.each([
  ['ABCD', /12 letters and digits/],
  ['ABCD-2345-WXYZ', /wrong or has expired/],
])('shows the error for the code %s beside its field', async (code, expectedError) => {
  const { api } = await openScreen();
  api.fail('resetPassword', buildApiError(400, 'invalid_reset_code', 'code'));

  await submitCode(code);

  expect(await screen.findByHintText(expectedError)).toHaveDisplayValue(code);
});
