import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { act, screen } from '@testing-library/react-native';

import { storeCommand, storeReadings } from '@/api/cache';
import { createSiteMutation, listZonesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { createPersistOptions } from '@/api/persistence';
import { createQueryClient } from '@/api/query-client';
import { renderSiteNames } from '@/components/query-test-utils';
import { accountStorage } from '@/lib/storage';
import { buildCommand, buildZone, NETWORK_ERROR, SESSION_TOKEN, SITE_ID } from '@dev/fake-api';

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

  it('writes only the first and last state of 50 readings in one write interval', async () => {
    const queryClient = createQueryClient();
    const zone = buildZone();
    queryClient.setQueryData(listZonesQueryKey({ path: { siteId: SITE_ID } }), [zone]);
    persistQueryClientSubscribe({ queryClient, ...createPersistOptions(1000, () => true) });
    const writeSpy = jest.spyOn(accountStorage, 'set');

    for (let lux = 1; lux <= 50; lux += 1) {
      const zones = [{ zoneId: zone.id, temperatureC: null, lux }];
      storeReadings(queryClient, { siteId: SITE_ID, readings: [], zones });
      await jest.advanceTimersByTimeAsync(20);
    }
    await jest.runOnlyPendingTimersAsync();

    const writtenZones = writeSpy.mock.calls.flatMap(
      ([, json]) => JSON.parse(json).clientState.queries[0].state.data,
    );
    expect(writtenZones).toMatchObject([{ lux: 1 }, { lux: 50 }]);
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
