import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { accountStorage } from '@/lib/storage';
import { renderApp } from '@/lib/test-utils';
import { buildUser, SESSION_TOKEN } from '@dev/fake-api';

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
