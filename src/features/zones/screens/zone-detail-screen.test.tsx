import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitForCommand } from '@/features/commands/test-utils';
import { buildLitZone, renderZoneDetail } from '@/features/zones/test-utils';
import { buildDevice, buildZone, buildZoneStatus, SITE_ID } from '@dev/fake-api';

const zone = buildLitZone();
const overriddenZone = buildLitZone({
  status: {
    code: 'override',
    until: '2027-03-01T19:00:00+08:00',
    cause: 'user',
    actorName: 'Minh',
  },
});

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T14:20:00+08:00') }));

it('shows the status, readings, lights and devices', async () => {
  await renderZoneDetail(zone, { devices: [buildDevice({ zoneId: zone.id, name: 'Window row' })] });

  for (const text of ['Lights on while occupied', '24.6 °C', '496 lx', '6 of 8 on', 'Window row']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('shows how long the zone has been occupied', async () => {
  await renderZoneDetail(buildLitZone({ occupancySince: '2027-03-01T12:10:00+08:00' }));

  expect(screen.getByText('for 2 h 10 min')).toBeOnTheScreen();
});

it('distinguishes a reading of zero from a missing one', async () => {
  await renderZoneDetail(buildLitZone({ temperatureC: null, lux: 0 }));

  expect(screen.getByText('0 lx')).toBeOnTheScreen();
  expect(screen.getByText('No data')).toBeOnTheScreen();
});

it('switches every light off while any is on', async () => {
  const { api } = await renderZoneDetail(zone);

  fireEvent.press(screen.getByRole('switch', { name: 'All lights', checked: true }));

  expect(await waitForCommand(api)).toMatchObject({ zoneId: zone.id, action: 'off' });
});

it('counts down in the status line', async () => {
  const status = buildZoneStatus({ code: 'standby_countdown', until: '2027-03-01T14:24:00+08:00' });
  await renderZoneDetail(buildLitZone({ mode: 'stealth', status }));
  expect(screen.getByText('Dims to 30% in 4 min')).toBeOnTheScreen();

  jest.setSystemTime(Date.parse('2027-03-01T14:22:00+08:00'));

  expect(await screen.findByText('Dims to 30% in 2 min')).toBeOnTheScreen();
});

it('names the lights that are off or offline in a partly lit zone', async () => {
  const devices = [
    buildDevice({ zoneId: zone.id, name: 'Desk', lastReading: { on: true } }),
    buildDevice({ zoneId: zone.id, name: 'Window row', lastReading: { on: false } }),
    buildDevice({ zoneId: zone.id, name: 'Door spot', state: 'offline' }),
  ];

  await renderZoneDetail(zone, { devices });

  expect(await screen.findByText('Window row is off')).toBeOnTheScreen();
  expect(screen.getByText('Door spot is offline')).toBeOnTheScreen();
});

it('shows no light level while every light is offline', async () => {
  const devices = [buildDevice({ zoneId: zone.id, name: 'Door spot', state: 'offline' })];

  await renderZoneDetail({ ...zone, lights: { count: 1, onCount: 0, level: 0 } }, { devices });

  await screen.findByText('Door spot is offline');
  expect(screen.queryByText('0 of 1 on')).toBeNull();
  expect(screen.queryByRole('adjustable', { name: 'Brightness' })).toBeNull();
});

it("opens the zone's activity", async () => {
  const { api } = await renderZoneDetail(zone);

  fireEvent.press(screen.getByText('Activity'));

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  expect(api.getRequests('listZoneActivity')).toMatchObject([{ path: { zoneId: zone.id } }]);
});

it('ends an override by sending the current mode', async () => {
  const { api } = await renderZoneDetail(overriddenZone);
  expect(screen.getByText('Held by Minh until 19:00')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Resume Auto' }));

  expect(await waitForCommand(api)).toMatchObject({ action: 'mode', value: { mode: 'auto' } });
});

it('shows the banner and disables every control while offline', async () => {
  const { phone } = await renderZoneDetail(overriddenZone);

  await phone.setHasNetwork(false);

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  for (const control of screen.getAllByRole(/button|switch|radio$|adjustable/, {
    disabled: false,
  })) {
    expect(control).toHaveAccessibleName(/Back|Schedules|Scenes|Occupancy|Activity/);
  }
});

it('leads to Add device when the zone has no lights', async () => {
  const emptyZone = buildZone();
  const { navigation } = await renderZoneDetail(emptyZone);
  expect(screen.queryByRole('adjustable')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /Add a light/ }));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AddDevice',
      params: { zoneId: emptyZone.id },
    }),
  );
});

it('closes when another phone deletes the zone', async () => {
  const { socket, navigation } = await renderZoneDetail(zone);

  await socket.emit('zone:delete', { siteId: SITE_ID, zoneId: zone.id });

  expect(await screen.findByText('Zone deleted')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Zones');
});
