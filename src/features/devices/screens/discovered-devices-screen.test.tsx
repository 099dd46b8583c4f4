import { screen } from '@testing-library/react-native';

import { pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, SITE_ID } from '@dev/fake-api';

jest.useFakeTimers();

const route = { name: 'DiscoveredDevices', params: { siteId: SITE_ID } };
const entry = {
  gatewayId: 'gateway-0',
  serial: 'AAAA1111',
  type: 'light',
  model: '',
  endpoint: '',
};

test('Look again replaces the empty state with a new device', async () => {
  const { api } = await renderApp({ route });
  await screen.findByText('No new devices');
  api.respond('listDiscoveredDevices', () => [entry]);

  await pressButton('Look again');

  expect(await screen.findByText(entry.serial)).toBeOnTheScreen();
});

test('an inventory with only cameras shows the empty state', async () => {
  await renderApp({
    route,
    prepareApi: (api) => api.respond('listDiscoveredDevices', () => [{ ...entry, type: 'camera' }]),
  });

  expect(await screen.findByText('No new devices')).toBeOnTheScreen();
});

test('Retry replaces the error state with the inventory', async () => {
  const { api } = await renderApp({
    route,
    prepareApi: (fakeApi) => fakeApi.fail('listDiscoveredDevices', buildApiError(500, 'error')),
  });
  await screen.findByText('Retry');
  expect(screen.queryByText('No new devices')).not.toBeOnTheScreen();
  api.respond('listDiscoveredDevices', () => [entry]);

  await pressButton('Retry');

  expect(await screen.findByText(entry.serial)).toBeOnTheScreen();
});
