import { screen, waitFor } from '@testing-library/react-native';

import { DiscoveredDevicePicker } from '@/features/devices/components/discovered-device-picker';
import { pressButton, toggleCheckbox } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildDevice, SITE_ID } from '@dev/fake-api';

const zoneId = 'zone-0';
const entries = ['l1', 'l2'].map((endpoint) => ({
  gatewayId: 'gateway-0',
  serial: 'AAAA1111',
  type: 'light',
  model: 'TS0002',
  endpoint,
}));

const renderPicker = () =>
  renderScreen(
    <DiscoveredDevicePicker
      siteId={SITE_ID}
      initialZoneId={zoneId}
      entries={entries}
      onAdded={jest.fn()}
      devices={[buildDevice({ zoneId })]}
    />,
  );

test('warns about relays', async () => {
  await renderPicker();

  expect(await screen.findByText(/only if it really drives one/)).toBeOnTheScreen();
});

test('preselects nothing', async () => {
  await renderPicker();

  expect(await screen.findByRole('button', { name: 'Add devices' })).toBeDisabled();
});

test('Select all adds every entry with consecutive names', async () => {
  const { api } = await renderPicker();

  await pressButton('Select all');
  await pressButton('Add 2 devices');

  await waitFor(() => expect(api.data.devices).toHaveLength(2));
  expect(api.data.devices).toMatchObject([
    { name: 'Light 2', endpoint: 'l1', zoneId },
    { name: 'Light 3', endpoint: 'l2', zoneId },
  ]);
});

test('a rejected batch keeps the selection', async () => {
  const { api } = await renderPicker();
  api.fail('addDevices', buildApiError(400, 'device_already_added', 'serial'));
  await toggleCheckbox(/l2/);

  await pressButton('Add 1 device');

  await screen.findByText(/has already been added/);
  expect(screen.getByRole('checkbox', { name: /l2/ })).toBeChecked();
});
