import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fireAccessibilityAction } from '@/components/ui/gesture-test-utils';
import { emitCommandUpdate, waitForCommand } from '@/features/commands/test-utils';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildDevice,
  buildDoor,
  buildZone,
  NETWORK_ERROR,
  SITE_ID,
} from '@dev/fake-api';
import { getMountedPlayers } from '@dev/jest/expo-video';

const zones = [buildZone({ name: 'Dock' }), buildZone({ name: 'Lobby' })];
const device = buildDevice({ zoneId: zones[0].id });
const history = [null, 0.2, 0.8].map((value, index) => ({
  start: `2027-01-04T1${index}:00:00+07:00`,
  value,
}));

async function renderDevice(overrides = {}, points = history) {
  const app = await renderApp({
    route: { name: 'DeviceDetail', params: { siteId: SITE_ID, deviceId: device.id } },
    data: { zones, devices: [{ ...device, ...overrides }], doors: [buildDoor({ id: device.id })] },
    prepareApi: (api) => api.respond('getDeviceHistory', () => points),
  });
  await screen.findByText(device.serial);
  return app;
}

const pressText = async (text) => userEvent.press(await screen.findByText(text));

async function saveSetting(title, label, text) {
  await pressText(title);
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressText('Save');
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['temp', /Low 0.2 °C, Average 0.5 °C, High 0.8 °C/],
  ['pir', /Average 50%/],
  ['lux', /High 1 lx/],
  ['meter', /Total 1 kWh/],
])('the %s chart treats null as missing data', async (type, expectedLabel) => {
  await renderDevice({ type });

  await fireAccessibilityAction(await screen.findByLabelText(expectedLabel), 'increment');

  expect(screen.getByLabelText(expectedLabel)).toHaveAccessibilityValue({ text: '10:00: No data' });
});

test('flags a low battery', async () => {
  await renderDevice({ lastReading: { batteryPercent: 15 } });

  expect(screen.getByText('15% · Replace soon')).toBeOnTheScreen();
});

test('explains a history without readings', async () => {
  await renderDevice({ type: 'temp' }, [{ ...history[0], value: null }]);

  expect(await screen.findByText(/^No readings in the last 24 hours/)).toBeOnTheScreen();
});

test("shows a pending sensor's pairing help in place of its state and history", async () => {
  await renderDevice({
    type: 'temp',
    state: 'pending',
    stateChangedAt: '2020-01-01T09:00:00+07:00',
  });

  expect(screen.getByText('Still not connected')).toBeOnTheScreen();
  expect(screen.queryByText(/^Not found|^Last 24 hours/)).not.toBeOnTheScreen();
});

test("replaces an offline light's controls with advice", async () => {
  await renderDevice({ state: 'offline' });

  expect(screen.getByText(/^Check its power or battery/)).toBeOnTheScreen();
  expect(screen.queryByText('Blink to find it')).not.toBeOnTheScreen();
});

test('confirms a successful Blink', async () => {
  const { api } = await renderDevice();

  await pressText('Blink to find it');

  expect(await screen.findByText('Look for the blinking light')).toBeOnTheScreen();
  expect(api.getRequests('identifyDevice')).toMatchObject([{ path: { deviceId: device.id } }]);
});

test('reports a refused Blink', async () => {
  const { api } = await renderDevice();
  api.fail('identifyDevice', buildApiError(409, 'device_offline'));

  await pressText('Blink to find it');

  expect(await screen.findByText("Couldn't blink the light")).toBeOnTheScreen();
});

test('switches one air-con on', async () => {
  const app = await renderDevice({ type: 'aircon' });

  await userEvent.press(screen.getByLabelText('Power'));

  expect(await waitForCommand(app.api)).toMatchObject({ deviceId: device.id, action: 'on' });
  await emitCommandUpdate(app, { status: 'done' });
});

test("an air-con links to its zone's temperature controls", async () => {
  const { navigation } = await renderDevice({ type: 'aircon' });

  await pressText('Temperature, mode and fan');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ZoneDetail',
    params: { zoneId: device.zoneId },
  });
});

test("opens a door's history", async () => {
  const { navigation } = await renderDevice({ type: 'door' });

  await pressText('History of this door');

  expect(navigation.getCurrentRoute().name).toBe('AccessHistory');
});

test("saves a door's normalized contact serial", async () => {
  await renderDevice({ type: 'door' });

  await saveSetting('Door sensor', 'Sensor serial', ' 0x00158d00-01a2b3c4 ');

  expect(await screen.findByText('00158D0001A2B3C4')).toBeOnTheScreen();
});

test("clears a door's contact serial when the field is blank", async () => {
  await renderDevice({ type: 'door', settings: { ...device.settings, contactSerial: 'AB12' } });

  await saveSetting('Door sensor', 'Sensor serial', ' ');

  expect(await screen.findByText('None · add one to detect forced openings')).toBeOnTheScreen();
});

test('rejects an invalid contact serial without a request', async () => {
  const { api } = await renderDevice({ type: 'door' });

  await saveSetting('Door sensor', 'Sensor serial', 'AB1');

  expect(await screen.findByText(/4 to 64/)).toBeOnTheScreen();
  expect(api.getRequests('updateDevice')).toEqual([]);
});

test('renames the device', async () => {
  await renderDevice();

  await saveSetting('Rename device', 'Name', ' Desk ');

  expect(await screen.findAllByText('Desk')).toHaveLength(2);
});

test('moves the device to another zone', async () => {
  const { api } = await renderDevice();

  await pressText('Move to another zone');
  await userEvent.press(await screen.findByLabelText(/^Zone\b/));
  await pressText('Lobby');
  await pressText('Save');

  await screen.findByText('Device saved');
  expect(api.data.devices[0].zoneId).toBe(zones[1].id);
});

test('saves a negative limit with a decimal comma', async () => {
  await renderDevice({ type: 'temp' });

  await saveSetting('Temperature limits', 'Lowest (°C)', '-18,5');

  expect(await screen.findByText('-18.5 to 35 °C · alerts at once')).toBeOnTheScreen();
});

test('plays an edited stream address', async () => {
  await renderDevice({ type: 'camera', streamUrl: 'https://a.example.com' });

  await saveSetting('Stream address', 'Stream address', 'https://b.example.com');

  await waitFor(() =>
    expect(getMountedPlayers()).toMatchObject([{ source: 'https://b.example.com' }]),
  );
});

test('removes the device after confirmation', async () => {
  const { api } = await renderDevice();

  await pressText('Remove device');
  await screen.findByText(/history is kept, and its serial is freed/);
  await pressText('Remove');

  expect(await screen.findByText('Device removed')).toBeOnTheScreen();
  expect(api.data.devices).toEqual([]);
});

test('closes when another phone removes the device', async () => {
  const { socket, navigation } = await renderDevice();

  await socket.emit('device:state', {
    siteId: SITE_ID,
    devices: [{ ...device, state: 'removed', revision: 2 }],
  });

  await screen.findByText('Device removed');
  expect(navigation.getCurrentRoute().name).toBe('Zones');
});

test('disables changes while the API is unreachable', async () => {
  const { api } = await renderDevice();
  api.fail('identifyDevice', NETWORK_ERROR);

  await pressText('Blink to find it');

  await waitFor(() => expect(screen.getByLabelText('Remove device')).toBeDisabled());
});
