import { act, screen, waitFor } from '@testing-library/react-native';

import {
  listAccessGroupsQueryKey,
  listDoorGrantsQueryKey,
  listDoorsQueryKey,
  listGatewaysOptions,
  listMembershipsInfiniteQueryKey,
  listClosedDaysQueryKey,
  listSceneRunsQueryKey,
  listScenesQueryKey,
  listSchedulesQueryKey,
  listZoneActivityInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { Text } from '@/components/ui';
import { useDoors } from '@/features/access/hooks/use-doors';
import { useSite } from '@/features/sites/hooks/use-site';
import { accountStorage } from '@/lib/storage';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildDoor, buildGateway, buildSite, SITE_ID } from '@dev/fake-api';

const path = { siteId: SITE_ID };
const gateway = buildGateway();
const getPersistedCache = () => accountStorage.getString('query-cache');

function DoorCount() {
  const role = useSite(SITE_ID).data?.role ?? 'none';
  const doorCount = useDoors(SITE_ID).data?.length ?? 0;
  return <Text>{`${role}: ${doorCount}`}</Text>;
}

async function renderAsOwner() {
  const app = await renderScreen(<DoorCount />, {
    data: { doors: [buildDoor(), buildDoor()], gateways: [gateway] },
  });
  await screen.findByText('owner: 2');
  await act(() => app.queryClient.fetchQuery(listGatewaysOptions({ path })));
  await waitFor(() => expect(getPersistedCache()).toContain(gateway.serial));
  return app;
}

describe.each([
  ['membership:update', ({ socket }) => socket.emit('membership:update', path)],
  ['a reconnection', ({ socket }) => socket.connect()],
  [
    'a refused request',
    ({ api, queryClient }) => {
      api.fail('listGateways', buildApiError(403, 'manager_required'));
      return act(() => queryClient.refetchQueries(listGatewaysOptions({ path })));
    },
  ],
])('after %s', (_name, notifyApp) => {
  it('drops the data of a revoked member from the screen and the storage', async () => {
    const app = await renderAsOwner();
    app.api.data.sites = [];
    app.api.fail('listDoors', buildApiError(404, 'not_found'));

    await notifyApp(app);

    expect(await screen.findByText('none: 0')).toBeOnTheScreen();
    await waitFor(() => expect(getPersistedCache()).not.toContain(SITE_ID));
  });

  it('keeps only what a demoted manager may still see', async () => {
    const app = await renderAsOwner();
    app.api.data.sites = [buildSite({ role: 'occupant' })];
    app.api.data.doors.pop();

    await notifyApp(app);

    expect(await screen.findByText('occupant: 1')).toBeOnTheScreen();
    await waitFor(() => expect(getPersistedCache()).not.toContain(gateway.serial));
  });
});

it('keeps the data of an owner who becomes a manager', async () => {
  const { api, socket, queryClient } = await renderAsOwner();
  api.data.sites = [buildSite({ role: 'manager' })];

  await socket.emit('membership:update', path);

  await screen.findByText('manager: 2');
  expect(queryClient.getQueryData(listGatewaysOptions({ path }).queryKey)).toEqual([gateway]);
});

it('drops scenes, schedules and zone activity after a revocation', async () => {
  const { api, socket, queryClient } = await renderAsOwner();
  const queryKeys = [
    listScenesQueryKey({ path }),
    listSceneRunsQueryKey({ path }),
    listSchedulesQueryKey({ path }),
    listClosedDaysQueryKey({ path }),
    listZoneActivityInfiniteQueryKey({ path: { zoneId: 'zone-0' } }),
  ];
  queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, []));
  api.data.sites = [];

  await socket.emit('membership:update', path);

  await screen.findByText(/none/);
  expect(queryKeys.filter((queryKey) => queryClient.getQueryData(queryKey))).toEqual([]);
});

it("keeps another site's data after a revocation", async () => {
  const { api, socket, queryClient } = await renderAsOwner();
  const queryKey = listDoorsQueryKey({ path: { siteId: 'other-site' } });
  queryClient.setQueryData(queryKey, []);
  api.data.sites = [];

  await socket.emit('membership:update', path);

  await screen.findByText(/none/);
  expect(queryClient.getQueryData(queryKey)).toEqual([]);
});

it('invalidates people, groups, grants and doors on access:update', async () => {
  const { api, socket, queryClient } = await renderAsOwner();
  const queryKeys = [
    listMembershipsInfiniteQueryKey,
    listAccessGroupsQueryKey,
    listDoorGrantsQueryKey,
  ].map((buildKey) => buildKey({ path }));
  queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, []));
  api.data.doors.pop();

  await socket.emit('access:update', path);

  expect(await screen.findByText('owner: 1')).toBeOnTheScreen();
  for (const queryKey of queryKeys) {
    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  }
});
