import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { storeCommand } from '@/api/cache';
import { createSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { renderSiteNames } from '@/components/query-test-utils';
import { accountStorage } from '@/lib/storage';
import { buildCommand, NETWORK_ERROR, SESSION_TOKEN } from '@dev/fake-api';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 4, 14, 2) }));
afterEach(() => onlineManager.setOnline(true));

async function renderLoadedScreen() {
  const app = await renderSiteNames();
  await screen.findByText('Shop A');
  return app;
}

async function readPersistedCache() {
  await act(() => jest.runOnlyPendingTimersAsync());
  return accountStorage.getString('query-cache');
}

describe('persisted cache', () => {
  it('shows months-old data and its time on an offline cold start', async () => {
    await renderLoadedScreen();
    await readPersistedCache();
    await screen.unmountAsync();
    jest.setSystemTime(new Date(2027, 5, 1));

    await renderSiteNames({ hasNetwork: false });

    expect(await screen.findByText(/Last updated 4 Jan, 14:02\./)).toBeOnTheScreen();
    expect(screen.getByText('Shop A')).toBeOnTheScreen();
  });

  it('keeps the data of a failed refetch, without the token from its error', async () => {
    const { api, queryClient } = await renderLoadedScreen();
    api.fail('listSites', NETWORK_ERROR);

    await act(() => queryClient.refetchQueries());

    const persistedCache = await readPersistedCache();
    expect(persistedCache).toContain('Shop A');
    expect(persistedCache).not.toContain(SESSION_TOKEN);
  });

  it('excludes commands', async () => {
    const { queryClient } = await renderLoadedScreen();
    const command = buildCommand();

    storeCommand(queryClient, command);

    expect(await readPersistedCache()).not.toContain(command.id);
  });

  it('fails an offline mutation instead of queueing it', async () => {
    const { api, phone, queryClient } = await renderLoadedScreen();
    await phone.setHasNetwork(false);
    onlineManager.setOnline(false);
    const mutation = new MutationObserver(queryClient, createSiteMutation());

    await act(() => expect(mutation.mutate({ body: {} })).rejects.toThrow('Network Error'));
    await phone.setHasNetwork(true);

    expect(api.getRequests('createSite')).toEqual([]);
  });
});
