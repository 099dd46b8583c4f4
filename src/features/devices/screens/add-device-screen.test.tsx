import { screen, userEvent } from '@testing-library/react-native';

import { renderScanner, scanQrCode } from '@/features/devices/test-utils';
import { fillField, pressButton, selectOption } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildDevice, buildGateway, buildZone, SITE_ID } from '@dev/fake-api';

const SERIAL = '00124B0029F3A1C7';
const office = buildZone({ name: 'Open office' });
const lobby = buildZone({ name: 'Lobby' });
const gateway = buildGateway();
const route = { name: 'AddDevice', params: { siteId: SITE_ID, zoneId: office.id } };
const siteData = { zones: [office, lobby], gateways: [gateway] };

async function renderScannedForm(data) {
  const app = await renderScanner({ route, data: { ...siteData, ...data } });
  await scanQrCode(app.adapters, `0x${SERIAL.toLowerCase()}`);
  await screen.findByText(office.name);
  return app;
}

async function submitForm(api) {
  await pressButton('Add and scan next');
  await screen.findByText(/devices? added/);
  return api.getRequests('addDevice').at(-1).body;
}

describe('form', () => {
  it('defaults to a light in the zone that it was opened from', async () => {
    const { api } = await renderScannedForm();

    expect(await submitForm(api)).toEqual({
      serial: SERIAL,
      type: 'light',
      name: 'Light 1',
      zoneId: office.id,
      gatewayId: gateway.id,
    });
  });

  it('accepts a typed serial', async () => {
    const { api } = await renderScanner({ route, data: siteData });
    await pressButton('Type the serial instead');

    await fillField('Serial', '00:12:4b:00:29:f3:a1:c7');

    expect(await submitForm(api)).toMatchObject({ serial: SERIAL });
  });

  it('suggests the next unused name in the zone', async () => {
    await renderScannedForm({ devices: [buildDevice({ zoneId: office.id, name: 'Light 2' })] });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Light 3');
  });

  it('updates the suggested name with the type', async () => {
    const { api } = await renderScannedForm();

    await selectOption('Meter');
    await selectOption('Motion');

    expect(await submitForm(api)).toMatchObject({ type: 'pir', name: 'Motion sensor 1' });
  });

  it('keeps a typed name when the type changes', async () => {
    await renderScannedForm();
    await fillField('Name', 'Cửa chính');

    await selectOption('Door');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cửa chính');
  });

  it('sends the chosen zone and gateway', async () => {
    const roofGateway = buildGateway({ name: 'Roof' });
    const { api } = await renderScannedForm({ gateways: [gateway, roofGateway] });

    await pressButton('Zone');
    await selectOption('Lobby');
    await pressButton('Gateway');
    await selectOption(/Roof/);

    expect(await submitForm(api)).toMatchObject({ zoneId: lobby.id, gatewayId: roofGateway.id });
  });

  it('defaults to the gateway that serves the zone', async () => {
    const { api } = await renderScannedForm({
      gateways: [buildGateway({ name: 'Roof' }), gateway],
      devices: [buildDevice({ zoneId: office.id, gatewayId: gateway.id })],
    });

    expect(await submitForm(api)).toMatchObject({ gatewayId: gateway.id });
  });

  it('requires a stream address for a camera', async () => {
    const { api } = await renderScannedForm();
    await selectOption('Camera');
    await pressButton('Add and scan next');
    await screen.findByText(/starts with http/);

    await fillField('Stream address', ' https://example.com/live.m3u8 ');

    expect(await submitForm(api)).toMatchObject({ streamUrl: 'https://example.com/live.m3u8' });
  });

  it('accepts an http stream address when opened for a camera', async () => {
    const cameraRoute = { ...route, params: { ...route.params, type: 'camera' } };
    const { api, adapters } = await renderScanner({ route: cameraRoute, data: siteData });
    await scanQrCode(adapters, SERIAL);
    await screen.findByText(office.name);

    await fillField('Stream address', 'http://camera.example.com/live.m3u8');

    expect(await submitForm(api)).toMatchObject({
      type: 'camera',
      name: 'Camera 1',
      streamUrl: 'http://camera.example.com/live.m3u8',
    });
  });

  it('explains why an RTSP stream address is rejected', async () => {
    const { api } = await renderScannedForm();
    await selectOption('Camera');
    await fillField('Stream address', 'RTSP://camera.example.com/live');

    await pressButton('Add and scan next');

    expect(await screen.findByText(/can't play RTSP. Enter the http/)).toBeOnTheScreen();
    expect(api.getRequests('addDevice')).toEqual([]);
  });

  it('drops an invalid stream address when the type is no longer a camera', async () => {
    const { api } = await renderScannedForm();
    await selectOption('Camera');
    await pressButton('Add and scan next');

    await selectOption('Meter');

    expect(await submitForm(api)).not.toHaveProperty('streamUrl');
  });

  it('names the device that already has the serial', async () => {
    await renderScannedForm({ devices: [buildDevice({ serial: SERIAL })] });

    expect(screen.getByText(/Already added as “Table pendant”/)).toBeOnTheScreen();
  });

  it('adds a known serial only as another type', async () => {
    const { api } = await renderScannedForm({ devices: [buildDevice({ serial: SERIAL })] });
    expect(screen.queryByText('Add and scan next')).not.toBeOnTheScreen();

    await selectOption('Motion');

    expect(await submitForm(api)).toMatchObject({ serial: SERIAL, type: 'pir' });
  });

  it('masks the key of a pasted install code', async () => {
    await renderScanner({ route, data: siteData });
    await pressButton('Type the serial instead');

    await fillField('Serial', `${SERIAL}|83FED3407A939723`);

    expect(screen.getByLabelText('Serial')).toHaveDisplayValue(`${SERIAL}|${'•'.repeat(16)}`);
  });

  it('sends only the address of a typed install code', async () => {
    const { api } = await renderScanner({ route, data: siteData });
    await pressButton('Type the serial instead');

    await userEvent.type(screen.getByLabelText('Serial'), `Z:${SERIAL}$I:83FE`);

    expect(await submitForm(api)).toMatchObject({ serial: SERIAL });
  });

  it.each([
    ['serial_in_other_site', /belongs to another site/],
    ['device_already_added', /has already been added/],
  ])('shows the refusal %s', async (code, expectedError) => {
    const { api } = await renderScannedForm();
    api.fail('addDevice', buildApiError(400, code, 'serial'));

    await pressButton('Add and scan next');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('cannot be submitted offline', async () => {
    const { socket } = await renderScannedForm();

    await socket.disconnect();

    expect(screen.getByRole('button', { name: 'Add and scan next' })).toBeDisabled();
  });
});

describe('result', () => {
  it('is pending, then online', async () => {
    const { api, socket } = await renderScannedForm();
    await submitForm(api);
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    const devices = [{ ...api.data.devices[0], state: 'online', revision: 2 }];
    await socket.emit('device:state', { siteId: SITE_ID, devices });

    expect(await screen.findByText('Online')).toBeOnTheScreen();
  });

  it('says when the gateway is not connected', async () => {
    const { api } = await renderScannedForm({ gateways: [{ ...gateway, status: 'offline' }] });

    await submitForm(api);

    expect(screen.getByText(/Its gateway isn't connected/)).toBeOnTheScreen();
  });

  it('keeps the zone and type for the next scan', async () => {
    const { api, adapters } = await renderScannedForm();
    await selectOption('Meter');
    await pressButton('Zone');
    await selectOption('Lobby');
    await submitForm(api);

    await scanQrCode(adapters, 'AAAA1111');

    expect(await submitForm(api)).toMatchObject({ name: 'Meter 2', zoneId: lobby.id });
    expect(await screen.findByText('2 devices added')).toBeOnTheScreen();
  });
});

test('a site with no gateway adds one first and returns to the device scanner', async () => {
  const { adapters } = await renderApp({ route, data: { zones: [office] } });
  await screen.findByText('Add a gateway first');
  await pressButton('Add gateway');
  await scanQrCode(adapters, gateway.serial);
  await pressButton('Add gateway');

  await pressButton('Done');

  expect(await screen.findByText('Scan the device')).toBeOnTheScreen();
});

test('a site with no zone adds one first, which the form then selects', async () => {
  const { api, adapters } = await renderApp({
    route: { ...route, params: { siteId: SITE_ID } },
    data: { gateways: [gateway] },
  });
  await pressButton('Add zone');
  await fillField('Zone name', 'Shop floor');
  await pressButton('Create zone');
  await screen.findByText('Scan the device');

  await scanQrCode(adapters, SERIAL);

  expect(await submitForm(api)).toMatchObject({ zoneId: api.data.zones[0].id });
});

test('adding everything that the gateway found returns to the scanner, which lists it', async () => {
  const entry = { gatewayId: gateway.id, serial: SERIAL, type: 'pir', model: '', endpoint: '' };
  const { api, navigation } = await renderScanner({ route, data: siteData });
  api.respond('listDiscoveredDevices', () => [entry]);
  await pressButton(/Found by the gateway/);
  await pressButton('Select all');

  await pressButton('Add 1 device');

  expect(await screen.findByText('Motion sensor 1')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('AddDevice');
});
