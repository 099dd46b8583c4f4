import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSite } from '@/api/generated';
import { renderSiteNames } from '@/components/query-test-utils';
import { buildApiError, buildSite, NETWORK_ERROR, SESSION_TOKEN } from '@dev/fake-api';

const OFFLINE_TITLE = "You're offline.";
const RETRY_INTERVAL_MS = 5000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 4, 13, 0) }));

/** Loads "Shop A", then renames it on the server so that a refetch shows "Shop B". */
async function renderLoadedScreen() {
  const app = await renderSiteNames();
  await screen.findByText('Shop A');
  app.api.data.sites = [buildSite({ name: 'Shop B' })];
  return app;
}

describe('socket', () => {
  it('connects with the session token and shows no banner', async () => {
    const { socket } = await renderLoadedScreen();

    expect(socket.token).toBe(SESSION_TOKEN);
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });

  it('applies an event to the screen', async () => {
    const { socket } = await renderLoadedScreen();

    await socket.emit('membership:update', { siteId: 'site-1' });

    expect(await screen.findByText('Shop B')).toBeOnTheScreen();
  });

  it('shows the time of the disconnect as the last update', async () => {
    const { socket } = await renderLoadedScreen();
    jest.setSystemTime(new Date(2027, 0, 4, 14, 2));

    await socket.disconnect();

    expect(await screen.findByText(/Last updated 14:02\./)).toBeOnTheScreen();
    expect(screen.getByText('Shop A')).toBeOnTheScreen();
  });

  it('keeps the last update time if a reconnect ends before its refetch', async () => {
    const { api, socket } = await renderLoadedScreen();
    await socket.disconnect();
    jest.setSystemTime(new Date(2027, 0, 4, 14, 2));
    api.delay('listSites');

    await socket.connect();
    await socket.disconnect();
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByText(/Last updated 13:00\./)).toBeOnTheScreen();
  });

  it('refetches and hides the banner on reconnect', async () => {
    const { socket } = await renderLoadedScreen();
    await socket.disconnect();

    await socket.connect();

    expect(await screen.findByText('Shop B')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });
});

describe('network', () => {
  it('shows the banner when the network is lost', async () => {
    const { phone } = await renderLoadedScreen();

    await phone.setHasNetwork(false);

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  it('announces the loss to screen readers', async () => {
    const { phone } = await renderLoadedScreen();
    jest.clearAllMocks();

    await phone.setHasNetwork(false);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ["You're offline", { queue: true }],
    ]);
  });

  it('refetches when the network returns', async () => {
    const { phone } = await renderLoadedScreen();
    await phone.setHasNetwork(false);

    await phone.setHasNetwork(true);

    expect(await screen.findByText('Shop B')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });
});

describe('requests', () => {
  it('shows the banner after a network error until the server answers again', async () => {
    const { api } = await renderLoadedScreen();
    api.fail('createSite', NETWORK_ERROR);

    await act(() => createSite({ body: { name: 'Shop C' } }));
    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS));
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });

  it('retries a query after a server error', async () => {
    const { api } = await renderSiteNames({
      prepareApi: (api) => api.fail('listSites', buildApiError(503, 'error')),
    });
    await screen.findByText(/The server has a problem/);

    api.restore('listSites');
    await act(() => jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS));

    expect(await screen.findByText('Shop A')).toBeOnTheScreen();
  });

  it('does not poll while requests succeed', async () => {
    const { api } = await renderLoadedScreen();
    const requestCount = api.getRequests('listSites').length;

    await act(() => jest.advanceTimersByTimeAsync(20 * RETRY_INTERVAL_MS));

    expect(api.getRequests('listSites')).toHaveLength(requestCount);
  });
});

describe('app state', () => {
  it('closes the socket in the background without showing the banner', async () => {
    const { phone, socket } = await renderLoadedScreen();

    await phone.setAppState('background');

    expect(socket.token).toBeNull();
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });

  it('refetches on returning to the foreground', async () => {
    const { phone } = await renderLoadedScreen();
    await phone.setAppState('background');

    await phone.setAppState('active');

    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
    expect(await screen.findByText('Shop B')).toBeOnTheScreen();
  });
});
