import { screen, userEvent } from '@testing-library/react-native';

import { renderScanner, scanQrCode } from '@/features/devices/test-utils';
import { pressButton } from '@/lib/input-test-utils';
import { buildGateway, buildZone, SITE_ID } from '@dev/fake-api';

const SERIAL = '00124B0029F3A1C7';
const options = {
  route: { name: 'AddDevice', params: { siteId: SITE_ID } },
  data: { gateways: [buildGateway()], zones: [buildZone()] },
};

test('the torch switches on', async () => {
  const { adapters } = await renderScanner(options);

  await userEvent.press(await screen.findByRole('switch', { name: 'Torch', checked: false }));

  expect(adapters.isTorchOn()).toBe(true);
});

test.each([
  ['https://example.com/menu', /isn't a serial/],
  ['GW-ABCD-EFGH-IJKL-MNOP-2345', /a gateway's serial/],
])('the code %s is rejected', async (text, expectedError) => {
  const { adapters } = await renderScanner(options);

  await scanQrCode(adapters, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.queryByText('Device found')).not.toBeOnTheScreen();
});

test('another code is ignored while the form is open', async () => {
  const { adapters } = await renderScanner(options);
  await scanQrCode(adapters, SERIAL);

  await scanQrCode(adapters, 'AAAA1111');

  expect(screen.getByText(`${SERIAL} · Main gateway`)).toBeOnTheScreen();
});

test.each([
  [500, 0],
  [2000, 1],
])('a dismissed code seen again after %i ms opens %i forms', async (delayMs, expectedCount) => {
  const { adapters } = await renderScanner(options);
  const startTime = Date.now();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(startTime);
  await scanQrCode(adapters, SERIAL);
  await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  nowSpy.mockReturnValue(startTime + delayMs);
  await scanQrCode(adapters, SERIAL);
  nowSpy.mockRestore();

  expect(screen.queryAllByText('Device found')).toHaveLength(expectedCount);
});

test.each([
  ['refused', 'Camera access is off'],
  ['unavailable', "The camera didn't start"],
])('the serial can be typed when the camera is %s', async (cameraStatus, expectedTitle) => {
  await renderScanner({ ...options, adapters: { cameraStatus } });
  await screen.findByText(expectedTitle);

  await pressButton('Type the serial instead');

  expect(screen.getByLabelText('Serial')).toBeOnTheScreen();
});

test('a refused camera offers the system settings', async () => {
  const { adapters } = await renderScanner({ ...options, adapters: { cameraStatus: 'refused' } });

  await pressButton('Open settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});

test('offline, neither scanning nor typing is possible', async () => {
  const { adapters, socket } = await renderScanner(options);
  await socket.disconnect();

  await scanQrCode(adapters, SERIAL);

  expect(screen.queryByText('Device found')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type the serial instead' })).toBeDisabled();
});
