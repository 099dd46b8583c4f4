import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildDevice, buildGateway, SITE_ID } from '@dev/fake-api';

const gatewayId = 'gateway-main';
const route = { name: 'GatewayDetail', params: { siteId: SITE_ID, gatewayId } };

function renderGateway(overrides = {}, deviceCount = 0) {
  const devices = Array.from({ length: deviceCount }, (_, index) =>
    buildDevice({ gatewayId, name: `L${index + 1}` }),
  );
  const gateways = [buildGateway({ id: gatewayId, ...overrides })];
  return renderApp({
    route,
    data: { gateways, devices: [...devices, buildDevice({ name: 'Unrelated' })] },
  });
}

test("only the gateway's devices are listed", async () => {
  await renderGateway({}, 1);

  expect(await screen.findByText('L1')).toBeOnTheScreen();
  expect(screen.queryByText('Unrelated')).toBeNull();
});

test('a device row opens the device', async () => {
  const { navigation } = await renderGateway({}, 1);

  await userEvent.press(await screen.findByText('L1'));

  expect(navigation.getCurrentRoute().name).toBe('DeviceDetail');
});

test('a gateway without devices leads to Add device', async () => {
  const { navigation } = await renderGateway();

  await pressButton('Add device');

  expect(navigation.getCurrentRoute().name).toBe('AddDevice');
});

test.each([
  ['2 days ago', dayjs().subtract(50, 'hours').format(), /Unplug it/],
  ['Never', null, /Compare the serial/],
])(
  'a gateway last seen "%s" says what to check',
  async (expectedText, lastSeenAt, expectedStep) => {
    await renderGateway({ status: 'offline', lastSeenAt });

    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('renaming sends the trimmed name and updates the title', async () => {
  const { api } = await renderGateway();

  await pressButton('Rename');
  await fillField('Name', ' Roof ');
  await pressButton('Save');

  expect(await screen.findByText('Roof')).toBeOnTheScreen();
  expect(api.getRequests('updateGateway')[0].body).toEqual({ name: 'Roof' });
});

test("the keyboard's Done key saves the name", async () => {
  await renderGateway();
  await pressButton('Rename');
  await fillField('Name', 'Roof');

  await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing');

  expect(await screen.findByText('Roof')).toBeOnTheScreen();
});

test('the removal sheet names the devices', async () => {
  await renderGateway({}, 7);

  await pressButton('Remove');

  expect(await screen.findByText(/7 devices .*: L1, L2, L3, L4, L5 and 2 more/)).toBeOnTheScreen();
});

test('removal closes the screen', async () => {
  const { navigation } = await renderGateway();
  await pressButton('Remove');

  await pressButton('Remove gateway');

  expect(await screen.findByText('Main gateway was removed')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Zones');
});

test('a failed removal shows the error in the sheet', async () => {
  const { api } = await renderGateway();
  api.fail('removeGateway', buildApiError(500, 'error'));

  await pressButton('Remove');
  await pressButton('Remove gateway');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
});

test('a gateway:delete event replaces the details', async () => {
  const { socket } = await renderGateway();
  await screen.findByText('Firmware');

  await socket.emit('gateway:delete', route.params);

  expect(await screen.findByText('This gateway was removed')).toBeOnTheScreen();
});

test('a removed gateway offers the way back', async () => {
  const { navigation } = await renderApp({ route, data: { gateways: [] } });

  await pressButton('Back to Settings');

  expect(navigation.getCurrentRoute().name).not.toBe('GatewayDetail');
});

test('the actions are disabled offline', async () => {
  const { socket } = await renderGateway();
  await screen.findByText('Firmware');

  await socket.disconnect();

  expect(screen.getByLabelText('Rename')).toBeDisabled();
  expect(screen.getByLabelText('Remove')).toBeDisabled();
});
