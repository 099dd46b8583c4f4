import { screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { Screen } from '@/components/ui';
import { renderScreen } from '@/lib/test-utils';
import { buildDevice, buildGateway, SITE_ID } from '@dev/fake-api';

import { DeviceGrid } from './device-grid';

const zoneId = 'zone-0';
const light = buildDevice({ zoneId, lastReading: { on: true, level: 62 } });

const renderGrid = (data) =>
  renderScreen(
    <Screen>
      <DeviceGrid siteId={SITE_ID} zoneId={zoneId} header={null} />
    </Screen>,
    { data },
  );

beforeEach(() => jest.useFakeTimers());

test.each([
  ['light', { on: true, level: 62 }, 'On · 62%'],
  ['light', { on: true }, 'On'],
  ['light', { on: false, level: 62 }, 'Off'],
  ['aircon', { on: true, airconMode: 'cool', setpointC: 24 }, 'Cooling · 24 °C'],
  ['aircon', { on: false, setpointC: 24 }, 'Off'],
  ['pir', { occupancy: 1 }, 'Motion detected'],
  ['pir', { occupancy: 0 }, 'No motion'],
  ['lux', { lux: 0 }, '0 lx'],
  ['temp', { temp: 24.62 }, '24.6 °C'],
  ['temp', {}, 'Online'],
  ['meter', { kwh: 48210.44 }, '48,210.4 kWh'],
  ['door', { locked: true, open: false }, 'Locked'],
  ['door', { locked: true, open: true }, 'Open'],
  ['camera', {}, 'Online'],
])('type %s with reading %j shows "%s"', async (type, lastReading, expectedText) => {
  await renderGrid({ devices: [buildDevice({ zoneId, type, lastReading })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an offline light shows the duration and has no power button', async () => {
  const stateChangedAt = dayjs().subtract(50, 'hours').format();

  await renderGrid({ devices: [{ ...light, state: 'offline', stateChangedAt }] });

  expect(await screen.findByText('Offline for 2 days')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test("names the zone's offline gateway and no other", async () => {
  await renderGrid({
    devices: [{ ...light, state: 'offline' }],
    gateways: [
      buildGateway({ name: 'Roof', status: 'offline' }),
      buildGateway({ id: light.gatewayId, status: 'offline' }),
    ],
  });

  expect(await screen.findByText(/^“Main gateway” is offline/)).toBeOnTheScreen();
});

test('a pending device comes online through a socket event', async () => {
  const { socket } = await renderGrid({ devices: [{ ...light, state: 'pending' }] });
  await screen.findByText('Pending');

  await socket.emit('device:state', { siteId: SITE_ID, devices: [{ ...light, revision: 2 }] });

  expect(await screen.findByText('On · 62%')).toBeOnTheScreen();
});

test.each([
  [true, 'off'],
  [false, 'on'],
])('the power button of a light with on=%s sends %s', async (on, action) => {
  const { api, socket } = await renderGrid({ devices: [{ ...light, lastReading: { on } }] });

  await userEvent.press(await screen.findByRole('switch', { name: light.name }));
  await screen.findByRole('switch', { busy: true, checked: !on });
  await socket.emit('command:update', { ...api.data.commands[0], status: 'done' });

  expect(await screen.findByRole('switch', { busy: false })).toBeEnabled();
  expect(api.getRequests('createCommand')).toMatchObject([
    { body: { deviceId: light.id, action } },
  ]);
});

test('offline, the power button and Add device are disabled', async () => {
  const { socket } = await renderGrid({ devices: [light] });
  await screen.findByText(light.name);

  await socket.disconnect();

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add device' })).toBeDisabled();
});

test('mounts only the tiles near the viewport in a zone with 200 devices', async () => {
  await renderGrid({ devices: Array.from({ length: 200 }, () => buildDevice({ zoneId })) });

  expect((await screen.findAllByText(light.name)).length).toBeLessThan(40);
});

test('a zone is empty when the devices are in other zones', async () => {
  await renderGrid({ devices: [buildDevice()] });

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});
