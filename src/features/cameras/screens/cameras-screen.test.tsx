import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import { buildAlert, buildDevice, buildZone, SITE_ID } from '@dev/fake-api';

const storeRoom = buildZone({ name: 'Store room' });
const shelfCamera = buildDevice({ type: 'camera', name: 'Shelf camera', zoneId: storeRoom.id });
const lobbyCamera = buildDevice({ type: 'camera', name: 'Lobby camera' });
const light = buildDevice({ name: 'Shelf light', zoneId: storeRoom.id });

const renderRoute = (name, params, devices = [shelfCamera, lobbyCamera, light]) =>
  renderApp({
    route: { name, params: { siteId: SITE_ID, ...params } },
    data: { zones: [storeRoom], devices },
  });

beforeEach(() => jest.useFakeTimers());

test("lists the site's cameras and no other device", async () => {
  await renderRoute('Cameras');

  expect(await screen.findByText('Shelf camera')).toBeOnTheScreen();
  expect(screen.getByText('Lobby camera')).toBeOnTheScreen();
  expect(screen.queryByText('Shelf light')).not.toBeOnTheScreen();
});

test('filters the cameras by zoneId', async () => {
  await renderRoute('Cameras', { zoneId: storeRoom.id });

  expect(await screen.findByText('Shelf camera')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby camera')).not.toBeOnTheScreen();
});

test('the empty state opens Add device for a camera', async () => {
  const { navigation } = await renderRoute('Cameras', {}, []);
  await screen.findByText('No cameras yet');

  await userEvent.press(screen.getByText('Add camera'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddDevice',
    params: { type: 'camera' },
  });
});

test.each([
  ['Cameras', 'Shelf camera'],
  ['ZoneDetail', 'Shelf camera'],
  ['ZoneDetail', 'Watch live'],
])('on %s, "%s" opens the live view', async (routeName, text) => {
  const { navigation } = await renderRoute(routeName, { zoneId: storeRoom.id });

  await userEvent.press(await screen.findByText(text));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CameraView',
    params: { deviceId: shelfCamera.id },
  });
});

test('the shortcut of a zone with several cameras opens their list', async () => {
  const params = { zoneId: storeRoom.id };
  const cameras = [shelfCamera, { ...lobbyCamera, ...params }];
  const { navigation } = await renderRoute('ZoneDetail', params, cameras);

  await userEvent.press(await screen.findByText('Watch live'));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Cameras', params });
});

test("a camera's card names its zone's open alert", async () => {
  await renderApp({
    route: { name: 'Cameras', params: { siteId: SITE_ID } },
    data: {
      zones: [storeRoom],
      devices: [shelfCamera],
      alerts: [buildAlert({ zoneId: storeRoom.id })],
    },
  });

  expect(await screen.findByText('Intrusion')).toBeOnTheScreen();
});
