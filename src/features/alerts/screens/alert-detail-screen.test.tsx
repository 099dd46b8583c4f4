import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import {
  buildAlert,
  buildApiError,
  buildDevice,
  buildGateway,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

const zone = buildZone({ name: 'Dock' });
const camera = buildDevice({ type: 'camera', name: 'Bay camera', zoneId: zone.id });
const door = buildDevice({ id: 'door-1', type: 'door', name: 'Bay door' });
const alert = buildAlert({
  kind: 'door_forced',
  sourceName: 'Loading bay',
  zoneId: zone.id,
  deviceId: 'door-1',
});

function renderAlert(alerts = [alert]) {
  return renderApp({
    route: { name: 'AlertDetail', params: { alertId: alert.id } },
    data: {
      alerts,
      zones: [zone],
      gateways: [buildGateway({ id: 'gateway-1' })],
      devices: [camera, door],
    },
  });
}

beforeEach(() => jest.useFakeTimers());

it('adds an acknowledgement to the history', async () => {
  const { api } = await renderAlert();

  await userEvent.press(await screen.findByText('Acknowledge'));

  expect(await screen.findByText(`Acknowledged by ${api.data.user.displayName}`)).toBeOnTheScreen();
  expect(screen.queryByText('Acknowledge')).toBeNull();
});

it('labels an alert that is no longer open with its state', async () => {
  await renderAlert([{ ...alert, state: 'cleared', clearedAt: alert.at }]);

  expect(await screen.findByText('Cleared')).toBeOnTheScreen();
});

it.each([
  ['Dock', { name: 'ZoneDetail', params: { zoneId: zone.id } }],
  ['Bay camera', { name: 'CameraView', params: { deviceId: camera.id } }],
  ['Bay door', { name: 'DeviceDetail', params: { deviceId: door.id } }],
  ['Door log', { name: 'AccessHistory', params: { deviceId: 'door-1' } }],
])('links to %s', async (label, expectedRoute) => {
  const { navigation } = await renderAlert();

  await userEvent.press(await screen.findByText(label));

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('links an offline gateway to its page', async () => {
  const { navigation } = await renderAlert([
    buildAlert({ id: alert.id, kind: 'offline', gatewayId: 'gateway-1' }),
  ]);

  await userEvent.press(await screen.findByText('Main gateway'));

  expect(navigation.getCurrentRoute().name).toBe('GatewayDetail');
});

it('explains an alert that does not exist', async () => {
  await renderAlert([]);

  expect(await screen.findByText('Alert not available')).toBeOnTheScreen();
});

it('hides the alert when the user is revoked', async () => {
  const { api, socket } = await renderAlert();
  await screen.findByText('Loading bay forced open');

  api.data.sites = [];
  api.fail('getAlert', buildApiError(403, 'access_revoked'));
  await socket.emit('membership:update', { siteId: SITE_ID });

  expect(await screen.findByText('Alert not available')).toBeOnTheScreen();
  expect(screen.queryByText('Loading bay forced open')).toBeNull();
});
