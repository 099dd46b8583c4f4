import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import { buildApiError, NETWORK_ERROR, SESSION_TOKEN } from '@dev/fake-api';

const renderSignIn = () => renderApp({ adapters: { token: null } });
const pressSignIn = () => fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));

async function fillForm(email = 'alex@example.com', password = 'correct horse') {
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
}

describe('SignInScreen', () => {
  it('stores the token and opens the site list', async () => {
    const { adapters, api } = await renderSignIn();
    await fillForm();

    await pressSignIn();

    expect(await screen.findByText(api.data.sites[0].name)).toBeOnTheScreen();
    expect(await adapters.tokenStorage.getToken()).toBe(SESSION_TOKEN);
    expect(api.getRequests('listSites')[0].token).toBe(SESSION_TOKEN);
  });

  it('normalises the e-mail and sends the password unchanged', async () => {
    const { api } = await renderSignIn();
    await fillForm(' Alex@Example.com ', ' Correct horse ');

    await pressSignIn();

    await screen.findByText(api.data.sites[0].name);
    expect(api.getRequests('signIn')).toMatchObject([
      { body: { email: 'alex@example.com', password: ' Correct horse ' } },
    ]);
  });

  it("submits from the keyboard's Go key", async () => {
    const { api } = await renderSignIn();
    await fillForm();

    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

    expect(await screen.findByText(api.data.sites[0].name)).toBeOnTheScreen();
  });

  it.each([
    ['', 'secret', 'Enter your e-mail address.'],
    ['alex@example', 'secret', 'Enter an address like name@example.com.'],
    ['alex@example.com', '', 'Enter your password.'],
  ])('rejects e-mail %p with password %p without a request', async (email, password, message) => {
    const { api } = await renderSignIn();
    await fillForm(email, password);

    await pressSignIn();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(api.getRequests('signIn')).toEqual([]);
  });

  it.each([
    [/Wrong e-mail or password/, buildApiError(400, 'invalid_credentials')],
    [/Try again in 42 seconds/, buildApiError(429, 'throttled', null, { 'retry-after': '42' })],
    [/Can't reach the server/, NETWORK_ERROR],
  ])('shows %p and accepts the same input again', async (message, error) => {
    const { api } = await renderSignIn();
    api.fail('signIn', error);
    await fillForm();
    await pressSignIn();
    expect(await screen.findByText(message)).toBeOnTheScreen();

    api.restore('signIn');
    await pressSignIn();

    expect(await screen.findByText(api.data.sites[0].name)).toBeOnTheScreen();
    expect(screen.queryByText("You're offline.")).toBeNull();
  });

  it('reveals the password on request', async () => {
    await renderSignIn();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
