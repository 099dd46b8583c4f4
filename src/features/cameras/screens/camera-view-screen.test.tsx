import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import { buildAlert, buildDevice, buildZone, SITE_ID } from '@dev/fake-api';
import { getMountedPlayers } from '@dev/jest/expo-video';

const zone = buildZone({ name: 'Store room' });
const camera = buildDevice({ type: 'camera', zoneId: zone.id, streamUrl: 'https://a.example.com' });
const otherCamera = buildDevice({
  type: 'camera',
  name: 'Lobby camera',
  streamUrl: 'https://b.example.com',
});
const alert = buildAlert({ kind: 'intrusion', zoneId: zone.id });

const renderCameraView = (data) =>
  renderApp({
    route: { name: 'CameraView', params: { siteId: SITE_ID, deviceId: camera.id } },
    data: { zones: [zone], devices: [camera, otherCamera], ...data },
  });

beforeEach(() => jest.useFakeTimers());

test("the banner opens the open alert of the camera's zone", async () => {
  const otherAlert = buildAlert({ zoneId: otherCamera.zoneId });
  const { navigation } = await renderCameraView({ alerts: [otherAlert, alert] });

  await userEvent.press(await screen.findByText('View alert'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AlertDetail',
    params: { alertId: alert.id },
  });
});

test('the player is released while another screen has the focus', async () => {
  await renderCameraView({ alerts: [alert] });
  await screen.findByText('Connecting…');

  await userEvent.press(await screen.findByText('View alert'));

  expect(getMountedPlayers()).toEqual([]);
});

test('selecting another camera replaces the stream', async () => {
  await renderCameraView();

  await userEvent.press(await screen.findByText('Lobby camera'));

  expect(getMountedPlayers()).toMatchObject([{ source: otherCamera.streamUrl }]);
});

test('an unknown deviceId shows "Camera removed"', async () => {
  await renderCameraView({ devices: [otherCamera] });

  expect(await screen.findByText('Camera removed')).toBeOnTheScreen();
});

test("the header button opens the camera's device page", async () => {
  const { navigation } = await renderCameraView();

  await userEvent.press(await screen.findByLabelText('Camera settings'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DeviceDetail',
    params: { deviceId: camera.id },
  });
});
