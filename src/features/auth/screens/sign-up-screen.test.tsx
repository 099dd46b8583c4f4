import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import { buildApiError } from '@dev/fake-api';

const VALID_VALUES = { Name: ' Minh Le ', 'E-mail': 'Minh@example.com', Password: 'correct horse' };

const pressCreateAccount = () =>
  fireEventAsync.press(screen.getByRole('button', { name: 'Create account' }));

async function renderSignUp() {
  const app = await renderApp({ adapters: { token: null }, data: { sites: [] } });
  await pressCreateAccount();
  return app;
}

async function submitForm(overrides = {}) {
  for (const [label, value] of Object.entries({ ...VALID_VALUES, ...overrides })) {
    await fireEventAsync.changeText(screen.getByLabelText(label), value);
  }
  await pressCreateAccount();
}

describe('SignUpScreen', () => {
  it('creates the account and opens the site list', async () => {
    const { api } = await renderSignUp();

    await submitForm();

    expect(await screen.findByText('Your sites')).toBeOnTheScreen();
    expect(api.getRequests('signUp')).toMatchObject([
      { body: { displayName: 'Minh Le', email: 'minh@example.com', password: 'correct horse' } },
    ]);
  });

  it('asks before discarding typed text', async () => {
    const { navigation } = await renderSignUp();
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Minh');

    await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('SignUp');
  });

  it('accepts an empty name', async () => {
    await renderSignUp();

    await submitForm({ Name: '' });

    expect(await screen.findByText('Your sites')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 61, 'Use at most 60 characters.'],
    ['Password', 7, 'Use at least 8 characters.'],
    ['Password', 129, 'Use at most 128 characters.'],
  ])('rejects a %s of %i characters without a request', async (label, length, message) => {
    const { api } = await renderSignUp();

    await submitForm({ [label]: 'x'.repeat(length) });

    expect(await screen.findByHintText(message)).toHaveAccessibleName(label);
    expect(api.getRequests('signUp')).toEqual([]);
  });

  it.each([
    ['email_taken', 'email', 'E-mail', /already has an account/],
    ['password_too_common', 'password', 'Password', /too easy to guess/],
  ])('shows %s beside the %s field until it is edited', async (code, attr, label, message) => {
    const { api } = await renderSignUp();
    api.fail('signUp', buildApiError(400, code, attr));

    await submitForm();
    expect(await screen.findByHintText(message)).toHaveDisplayValue(VALID_VALUES[label]);

    await fireEventAsync.changeText(screen.getByLabelText(label), 'other@example.com');
    expect(screen.queryByText(message)).toBeNull();
  });

  it('shows an error for a field that the form does not have', async () => {
    const { api } = await renderSignUp();
    api.fail('signUp', buildApiError(400, 'invalid', 'nonFieldErrors'));

    await submitForm();

    expect(await screen.findByText('Check this and try again.')).toBeOnTheScreen();
  });
});
