import { act, screen, waitFor } from '@testing-library/react-native';

import { getCurrentUser } from '@/api/generated';
import { accountStorage } from '@/lib/storage';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildSite, SESSION_TOKEN } from '@dev/fake-api';

const site = buildSite();
const TOKEN_ERROR = buildApiError(401, 'authentication_failed');
const EXPLANATION = /You have been signed out on this phone/;

async function renderSiteList() {
  const app = await renderApp({ data: { sites: [site] } });
  await screen.findByText(site.name);
  return app;
}

describe('session', () => {
  it('opens Sign in and no socket without a stored token', async () => {
    const { socket } = await renderApp({ adapters: { token: null } });

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(screen.queryByText(EXPLANATION)).toBeNull();
    expect(socket.token).toBeNull();
  });

  it('ends with an explanation on status 401', async () => {
    const { adapters, api } = await renderSiteList();
    api.fail('getCurrentUser', TOKEN_ERROR);

    await act(() => getCurrentUser());

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });

  it('ends with an explanation when the socket rejects the token', async () => {
    const { adapters, socket } = await renderSiteList();

    await socket.rejectToken();

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });

  it("ignores status 401 for an earlier session's token", async () => {
    const { adapters, api } = await renderSiteList();
    api.fail('getCurrentUser', TOKEN_ERROR);

    await act(() => getCurrentUser({ auth: 'earlier-token' }));

    expect(await adapters.tokenStorage.getToken()).toBe(SESSION_TOKEN);
  });

  it('discards the persisted cache when starting without a token', async () => {
    await renderSiteList();
    await waitFor(() => expect(accountStorage.getString('query-cache')).toContain(site.name));
    await screen.unmountAsync();

    const { queryClient } = await renderApp({ adapters: { token: null } });

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(accountStorage.getString('query-cache') ?? '').not.toContain(site.name);
  });
});
