import { screen } from '@testing-library/react-native';

import { renderScanner, scanQrCode } from '@/features/devices/test-utils';
import { fillField, pressButton } from '@/lib/input-test-utils';
import { buildApiError, buildGateway, SITE_ID } from '@dev/fake-api';

jest.useFakeTimers();

const SERIAL = 'GWABCDEFGHIJKLMNOP2345';
const route = { name: 'AddGateway', params: { siteId: SITE_ID } };

async function submitSerial(text) {
  await pressButton('Type the serial instead');
  await fillField('Serial', text);
  await pressButton('Add gateway');
}

test('a scanned gateway is waiting, then online', async () => {
  const { api, adapters, socket } = await renderScanner({ route });
  await scanQrCode(adapters, SERIAL);
  await pressButton('Add gateway');
  await screen.findByText(/Waiting to connect/);

  await socket.emit('gateway:status', buildGateway({ id: api.data.gateways[0].id }));

  expect(await screen.findByText('Online')).toBeOnTheScreen();
});

test('a typed serial is normalized and gets a suggested name', async () => {
  const { api } = await renderScanner({ route, data: { gateways: [buildGateway()] } });

  await submitSerial(' gw-abcd efgh-ijkl-mnop-2345 ');

  await screen.findByText('Gateway added');
  expect(api.getRequests('addGateway')[0].body).toEqual({ serial: SERIAL, name: 'Gateway 2' });
});

test.each([
  ['GW1234', /GW followed by 20 letters and digits/],
  [SERIAL, 'Already added to this site as “Main gateway”.'],
])('the typed serial %s is rejected', async (text, expectedError) => {
  const gateways = [buildGateway({ serial: SERIAL })];
  const { api } = await renderScanner({ route, data: { gateways } });

  await submitSerial(text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(api.getRequests('addGateway')).toEqual([]);
});

test.each([
  ['00124B0029F3A1C7', /looks like a device's code/],
  [SERIAL, /Already added to this site/],
])('the scanned code %s is rejected', async (text, expectedError) => {
  const gateways = [buildGateway({ serial: SERIAL })];
  const { adapters } = await renderScanner({ route, data: { gateways } });

  await scanQrCode(adapters, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.queryByText('Gateway found')).not.toBeOnTheScreen();
});

test("another site's serial is refused and stays in the field", async () => {
  const { api } = await renderScanner({ route });
  api.fail('addGateway', buildApiError(400, 'serial_in_other_site', 'serial'));

  await submitSerial(SERIAL);

  expect(await screen.findByText(/belongs to another site/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Serial')).toHaveDisplayValue(SERIAL);
});

test('an added gateway leads to the device scanner', async () => {
  const { navigation } = await renderScanner({ route });
  await submitSerial(SERIAL);

  await pressButton('Add devices');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AddDevice', params: route.params });
});
