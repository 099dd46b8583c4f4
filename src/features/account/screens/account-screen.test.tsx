import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { accountStorage } from '@/lib/storage';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildUser, SESSION_TOKEN } from '@dev/fake-api';

const EMAIL = 'minh@example.com';

const readPersistedCache = () => accountStorage.getString('query-cache') ?? '';

async function renderAccount(displayName = 'Minh Le') {
  const user = buildUser({ displayName, email: EMAIL });
  const app = await renderApp({ route: { name: 'Account' }, data: { user } });
  await screen.findByText(EMAIL);
  return app;
}

const pressSignOut = () =>
  fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

async function confirmSignOut() {
  await pressSignOut();
  await screen.findByText('Sign out?');
  await pressSignOut();
  await screen.findByText('Welcome back');
}

describe('AccountScreen', () => {
  it('shows the name and the e-mail', async () => {
    await renderAccount();

    expect(screen.getByText('Minh Le')).toBeOnTheScreen();
  });

  it('shows the e-mail once for an account without a name', async () => {
    await renderAccount('');

    expect(screen.getAllByText(EMAIL)).toHaveLength(1);
  });

  it('shows the trimmed name after a change', async () => {
    const { api } = await renderAccount();

    await pressButton(/Change name/);
    await fillField('Name', ' Minh Tran ');
    await pressButton('Save');

    await screen.findByText('Minh Tran');
    expect(api.data.user.displayName).toBe('Minh Tran');
  });

  it('refetches the profile on pull to refresh', async () => {
    const { api } = await renderAccount();
    api.data.user.displayName = 'Minh Tran';

    await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('Minh Tran')).toBeOnTheScreen();
  });

  it('signs out on every phone', async () => {
    const { api } = await renderAccount();

    await pressButton(/Sign out on every phone/);
    await pressButton('Sign out everywhere');

    await screen.findByText('Welcome back');
    expect(api.getRequests('signOutEverywhere')).toHaveLength(1);
  });

  it('keeps the session when signing out on every phone fails', async () => {
    const { adapters, api } = await renderAccount();
    api.fail('signOutEverywhere', buildApiError(500, 'error'));

    await pressButton(/Sign out on every phone/);
    await pressButton('Sign out everywhere');

    await screen.findByText(/The server has a problem/);
    expect(await adapters.tokenStorage.getToken()).toBe(SESSION_TOKEN);
  });

  it('revokes the token, deletes it and closes the socket on sign-out', async () => {
    const { adapters, api, socket } = await renderAccount();

    await confirmSignOut();

    expect(api.getRequests('signOut')).toMatchObject([{ token: SESSION_TOKEN }]);
    expect(await adapters.tokenStorage.getToken()).toBeNull();
    expect(socket.token).toBeNull();
  });

  it('clears the query cache and its persisted copy on sign-out', async () => {
    const { queryClient } = await renderAccount();
    await waitFor(() => expect(readPersistedCache()).toContain(EMAIL));

    await confirmSignOut();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(readPersistedCache()).not.toContain(EMAIL);
  });

  it('signs out while offline', async () => {
    const { adapters, phone } = await renderAccount();
    await phone.setHasNetwork(false);

    await confirmSignOut();

    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });
});
