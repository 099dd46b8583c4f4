import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildSite } from '@dev/fake-api';

const summary = {
  zoneCount: 6,
  litZoneCount: 4,
  gatewayCount: 1,
  offlineGatewayCount: 0,
  openAlertCount: 0,
  todayKwh: null,
};
const site = buildSite({ summary });

const renderSites = (sites, options) => renderApp({ data: { sites }, ...options });

test('a card shows the type, the role and the lit zones', async () => {
  await renderSites([site]);

  expect(await screen.findByText('4')).toBeOnTheScreen();
  expect(screen.getByText('of 6 zones lit')).toBeOnTheScreen();
  expect(screen.getByText('Office · Owner')).toBeOnTheScreen();
});

test.each([
  [74.24, '74.2'],
  [0, '0'],
])('%d kWh of meter data replaces the lit zones', async (todayKwh, expectedText) => {
  await renderSites([buildSite({ summary: { ...summary, todayKwh } })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('kWh today')).toBeOnTheScreen();
  expect(screen.queryByText(/zones lit/)).not.toBeOnTheScreen();
});

test.each([
  [0, 0, 'No gateway yet'],
  [1, 0, 'All clear'],
  [2, 1, 'Gateway offline'],
  [3, 2, '2 gateways offline'],
])('%i gateways with %i offline show "%s"', async (gatewayCount, offlineGatewayCount, label) => {
  await renderSites([buildSite({ summary: { ...summary, gatewayCount, offlineGatewayCount } })]);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('open alerts replace "All clear" with their count', async () => {
  await renderSites([buildSite({ summary: { ...summary, openAlertCount: 2 } })]);

  expect(await screen.findByText('2 alerts')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).not.toBeOnTheScreen();
});

test("an occupant's card has no summary", async () => {
  await renderSites([buildSite({ role: 'occupant', summary: null })]);

  expect(await screen.findByText('Office · Occupant')).toBeOnTheScreen();
  expect(screen.queryByText(/zones|gateway/i)).not.toBeOnTheScreen();
});

test('the empty state leads to Create site', async () => {
  const { navigation } = await renderSites([]);
  await screen.findByText('Create your first site');

  await pressButton('Create site');

  expect(navigation.getCurrentRoute().name).toBe('CreateSite');
});

test('the avatar leads to Account', async () => {
  const { navigation } = await renderSites([site]);
  await screen.findByText(site.name);

  await pressButton('Account');

  expect(navigation.getCurrentRoute().name).toBe('Account');
});

test('a skeleton shows while the sites load', async () => {
  await renderSites([site], { prepareApi: (api) => api.delay('listSites') });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the sites after an error', async () => {
  const prepareApi = (api) => api.fail('listSites', buildApiError(500, 'error'));
  const { api } = await renderSites([site], { prepareApi });
  await screen.findByText(/The server has a problem/);
  api.restore('listSites');

  await pressButton('Retry');

  expect(await screen.findByText(site.name)).toBeOnTheScreen();
});

test('pull to refresh updates the summary', async () => {
  const { api } = await renderSites([site]);
  await screen.findByText(site.name);
  api.data.sites[0].summary.litZoneCount = 5;

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(await screen.findByText('5')).toBeOnTheScreen();
});

test('returning from a site updates the summary', async () => {
  const { api } = await renderSites([site]);
  await pressButton(/Harbour Point Office/);
  await screen.findByRole('heading', { name: 'Zones' });
  api.data.sites[0].summary.litZoneCount = 0;

  await pressButton(site.name);

  expect(await screen.findByText('0')).toBeOnTheScreen();
});

test('offline, the sites stay and Create site is disabled', async () => {
  const { socket } = await renderSites([site]);
  await screen.findByText(site.name);

  await socket.disconnect();

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByText(site.name)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create site' })).toBeDisabled();
});
