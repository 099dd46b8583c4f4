import { screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { renderApp } from '@/lib/test-utils';
import { buildDevice, buildEnergyReport, buildGateway, buildSite, SITE_ID } from '@dev/fake-api';

const route = { name: 'SiteHome', params: { siteId: SITE_ID, screen: 'Settings' } };

test('the site card shows the type, timezone and position', async () => {
  await renderApp({ route, data: { sites: [buildSite({ lat: 0, lng: 103.8515 })] } });

  expect(await screen.findByText('Office · Ho Chi Minh time')).toBeOnTheScreen();
  expect(screen.getByText('0, 103.8515')).toBeOnTheScreen();
});

test.each([
  ['Online', {}, '0 devices · firmware 1.0.0'],
  [
    'Offline',
    { status: 'offline', lastSeenAt: dayjs().subtract(50, 'hours').format() },
    'Last seen 2 days ago',
  ],
  ['Waiting', { status: 'offline', lastSeenAt: null }, /Waiting to connect/],
])('a gateway row shows the status %s', async (expectedBadge, overrides, expectedSubtitle) => {
  await renderApp({ route, data: { gateways: [buildGateway(overrides)] } });

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

test('a gateway row counts a device that was just added', async () => {
  const gateway = buildGateway();
  const { socket } = await renderApp({ route, data: { gateways: [gateway] } });
  await screen.findByText(/0 devices/);

  const devices = [buildDevice({ gatewayId: gateway.id })];
  await socket.emit('device:state', { siteId: SITE_ID, devices });

  expect(await screen.findByText('1 device · firmware 1.0.0')).toBeOnTheScreen();
});

test('a gateway row follows socket events', async () => {
  const gateway = buildGateway();
  const { socket } = await renderApp({ route, data: { gateways: [gateway] } });
  await screen.findByText('Online');

  await socket.emit('gateway:status', { ...gateway, status: 'offline' });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('Add gateway is disabled offline', async () => {
  const { socket } = await renderApp({ route });
  const addButton = await screen.findByRole('button', { name: /Add gateway/ });

  await socket.disconnect();

  expect(addButton).toBeDisabled();
});

test.each([
  ['Add gateway', 'AddGateway', { siteId: SITE_ID }],
  ['Notifications', 'NotificationSettings', { siteId: SITE_ID }],
  ['Closed days', 'ClosedDays', { siteId: SITE_ID }],
  ['Account', 'Account', undefined],
])('the row "%s" opens %s', async (title, expectedRouteName, expectedParams) => {
  const { navigation } = await renderApp({ route });

  await userEvent.press(await screen.findByText(title));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: expectedRouteName,
    params: expectedParams,
  });
});

test('the Energy policy row shows the baseline and opens the policy', async () => {
  const prepareApi = (api) => api.respond('getEnergy', () => buildEnergyReport());
  const { navigation } = await renderApp({ route, prepareApi });

  await userEvent.press(await screen.findByText('Baseline 100 kWh a day'));

  expect(navigation.getCurrentRoute().name).toBe('EnergyPolicy');
});
