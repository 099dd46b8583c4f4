import {
  getCommandOptions,
  listClosedDaysOptions,
  listSceneRunsOptions,
  listScenesOptions,
  listSchedulesOptions,
  listDevicesOptions,
  listGatewaysOptions,
  listSitesOptions,
  listZonesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { client } from '@/api/generated/client.gen';
import { createQueryClient } from '@/api/query-client';
import { applyLiveEvent } from '@/application/live-events';
import {
  buildCommand,
  buildDevice,
  buildGateway,
  buildZone,
  FakeApi,
  SITE_ID,
} from '@dev/fake-api';

const path = { siteId: SITE_ID };
const lobby = buildZone({ name: 'Lobby', revision: 5 });
const office = buildZone({ name: 'Office' });
const sensor = buildDevice({ zoneId: lobby.id, type: 'temp', lastReading: { batteryPercent: 80 } });
const gateway = buildGateway();
const renamedLobby = { ...lobby, name: 'Reception', revision: 6 };

let api;
let queryClient;

const emitEvent = (name, event) => applyLiveEvent(queryClient, name, { ...path, ...event });
const getZones = () => queryClient.getQueryData(listZonesOptions({ path }).queryKey);
const getDevices = () => queryClient.getQueryData(listDevicesOptions({ path }).queryKey);

beforeEach(async () => {
  api = new FakeApi({ zones: [lobby, office], devices: [sensor], gateways: [gateway] }, () => true);
  client.setConfig({ baseURL: 'https://api.example.com', adapter: api.adapter });
  queryClient = createQueryClient();
  await queryClient.fetchQuery(listSitesOptions());
  await queryClient.fetchQuery(listZonesOptions({ path }));
  await queryClient.fetchQuery(listDevicesOptions({ path }));
  await queryClient.fetchQuery(listGatewaysOptions({ path }));
});

afterEach(() => queryClient.clear());

describe('zone:update', () => {
  it('replaces a zone at its index and keeps the identity of the others', () => {
    const [, cachedOffice] = getZones();

    emitEvent('zone:update', { zones: [renamedLobby] });

    expect(getZones()[0]).toEqual(renamedLobby);
    expect(getZones()[1]).toBe(cachedOffice);
  });

  it('appends a new zone', () => {
    const corridor = buildZone();

    emitEvent('zone:update', { zones: [corridor] });

    expect(getZones()).toEqual([lobby, office, corridor]);
  });

  it('ignores a lower revision', () => {
    emitEvent('zone:update', { zones: [{ ...renamedLobby, revision: 4 }] });

    expect(getZones()).toEqual([lobby, office]);
  });

  it('creates no partial list', () => {
    queryClient.clear();

    emitEvent('zone:update', { zones: [renamedLobby] });

    expect(getZones()).toBeUndefined();
  });

  it('leaves an invalidated list invalidated', async () => {
    await queryClient.invalidateQueries();

    emitEvent('zone:update', { zones: [renamedLobby] });

    expect(queryClient.getQueryState(listZonesOptions({ path }).queryKey).isInvalidated).toBe(true);
  });
});

describe('an event during a fetch of the same list', () => {
  async function emitDuringFetch(name, event) {
    const releaseResponse = api.delay('listZones');
    const pendingFetch = queryClient.fetchQuery({ ...listZonesOptions({ path }), staleTime: 0 });
    emitEvent(name, event);
    releaseResponse();
    await pendingFetch;
  }

  it('is not overwritten by an older response', async () => {
    await emitDuringFetch('zone:update', { zones: [renamedLobby] });

    expect(getZones()).toEqual([renamedLobby, office]);
  });

  it('does not overwrite a newer response', async () => {
    api.data.zones = [{ ...lobby, name: 'Atrium', revision: 7 }];

    await emitDuringFetch('zone:update', { zones: [renamedLobby] });

    expect(getZones()).toEqual(api.data.zones);
  });

  it('is applied to the first response', async () => {
    queryClient.clear();

    await emitDuringFetch('zone:update', { zones: [renamedLobby] });

    expect(getZones()).toEqual([renamedLobby, office]);
  });

  it('keeps a deleted zone deleted', async () => {
    await emitDuringFetch('zone:delete', { zoneId: lobby.id });

    expect(getZones()).toEqual([office]);
  });
});

it('zone:delete removes the zone and its devices', () => {
  emitEvent('zone:delete', { zoneId: lobby.id });

  expect(getZones()).toEqual([office]);
  expect(getDevices()).toEqual([]);
});

it('device:state replaces a device', () => {
  emitEvent('device:state', { devices: [{ ...sensor, state: 'offline', revision: 2 }] });

  expect(getDevices()).toMatchObject([{ state: 'offline' }]);
});

it('device:state drops a removed device', () => {
  emitEvent('device:state', { devices: [{ ...sensor, state: 'removed', revision: 2 }] });

  expect(getDevices()).toEqual([]);
});

it('gateway:status replaces a gateway', () => {
  emitEvent('gateway:status', { ...gateway, status: 'offline' });

  const gateways = queryClient.getQueryData(listGatewaysOptions({ path }).queryKey);
  expect(gateways).toMatchObject([{ status: 'offline' }]);
});

it('reading updates the sensor and its zone', () => {
  emitEvent('reading', {
    readings: [{ deviceId: sensor.id, kind: 'temp', value: 24.6, at: sensor.lastSeenAt }],
    zones: [{ zoneId: lobby.id, temperatureC: 24.6, lux: null }],
  });

  expect(getDevices()[0].lastReading).toEqual({ batteryPercent: 80, temp: 24.6 });
  expect(getZones()).toEqual([{ ...lobby, temperatureC: 24.6 }, office]);
});

it('command:update never replaces a settled command', () => {
  const command = buildCommand({ status: 'done' });

  emitEvent('command:update', command);
  emitEvent('command:update', { ...command, status: 'sent' });

  const { queryKey } = getCommandOptions({ path: { commandId: command.id } });
  expect(queryClient.getQueryData(queryKey)).toEqual(command);
});

it('membership:update invalidates the sites', () => {
  emitEvent('membership:update', {});

  expect(queryClient.getQueryState(listSitesOptions().queryKey).isInvalidated).toBe(true);
});

it('ignores an unknown event', () => {
  expect(() => emitEvent('unknown:event', {})).not.toThrow();
});

it.each([
  ['scene:update', 'scenes', listScenesOptions],
  ['schedule:update', 'schedules', listSchedulesOptions],
  ['schedule:update', 'closed days', listClosedDaysOptions],
])('%s invalidates the %s', async (eventName, _listName, buildOptions) => {
  const options = buildOptions({ path });
  await queryClient.fetchQuery(options);

  emitEvent(eventName, {});

  expect(queryClient.getQueryState(options.queryKey).isInvalidated).toBe(true);
});

describe('recent scene runs', () => {
  const getRuns = () => queryClient.getQueryData(listSceneRunsOptions({ path }).queryKey);

  beforeEach(() => queryClient.fetchQuery(listSceneRunsOptions({ path })));

  it('keeps the ten newest, newest first', () => {
    const runs = Array.from({ length: 11 }, (_, index) =>
      buildCommand({ action: 'scene', createdAt: `2027-01-04T14:${10 + index}:00+07:00` }),
    );

    runs.forEach((run) => emitEvent('command:update', run));

    expect(getRuns()).toEqual(runs.slice(1).reverse());
  });

  it('ignores an event with less progress than the cached run', () => {
    const run = buildCommand({ action: 'scene', results: [{ status: 'done' }] });
    emitEvent('command:update', run);

    emitEvent('command:update', { ...run, results: [{ status: 'sent' }] });

    expect(getRuns()).toEqual([run]);
  });

  it('ignores other commands', () => {
    emitEvent('command:update', buildCommand({ action: 'dim' }));

    expect(getRuns()).toEqual([]);
  });
});
