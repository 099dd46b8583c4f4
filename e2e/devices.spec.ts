import { listDevices } from '@/api/generated';

import { expect, test } from './support/fixtures';
import { setGatewayBehaviour } from './support/simulator';
import { createTestZone, getDeviceSerial } from './support/test-data';

test('Acceptance check 2: add a device', async ({ app, page, account, site, zone, gateway }) => {
  await app.signIn(account);
  await app.openZone(site, zone);

  await app.getButton('Add device').click();
  await app.scanQrCode(getDeviceSerial(gateway, 'light'));
  await page.getByRole('radio', { name: 'Light', exact: true }).click();
  // A connected gateway confirms too quickly for the pending state to be observed.
  await setGatewayBehaviour(gateway.serial, 'disconnect');
  await app.getButton('Add and scan next').click();
  await expect(app.getText('Pending')).toBeVisible();

  await setGatewayBehaviour(gateway.serial, 'acknowledge');
  await expect(app.getText('Online')).toBeVisible();
});

test('a device is moved to another zone and removed', async ({
  app,
  page,
  account,
  client,
  site,
  gateway,
  light,
}) => {
  const targetZone = await createTestZone(client, site, 'Workshop');
  const fetchDevices = async () => (await listDevices({ client, path: { siteId: site.id } })).data;
  await app.signIn(account);
  await app.openSettings(site);
  await app.getCard(gateway.name).click();
  await app.getCard(light.name).click();

  await app.getCard('Move to another zone').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Zone/ }).click();
  await page.getByRole('radio', { name: targetZone.name }).click();
  await app.getButton('Save').click();
  await expect(app.getCard('Move to another zone')).toContainText(targetZone.name);
  expect(await fetchDevices()).toMatchObject([{ zoneId: targetZone.id }]);

  await app.getButton('Remove device').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(app.getText(/^No devices yet/)).toBeVisible();
  expect(await fetchDevices()).toEqual([]);
});

test('devices found by the gateway are added together', async ({
  app,
  page,
  account,
  client,
  site,
  zone,
  gateway,
}) => {
  await app.signIn(account);
  await app.openZone(site, zone);
  await app.getButton('Add device').click();
  await app.getCard('Found by the gateway').click();

  await page.getByRole('checkbox', { name: getDeviceSerial(gateway, 'light') }).click();
  await page.getByRole('checkbox', { name: getDeviceSerial(gateway, 'pir') }).click();
  await app.getButton('Add 2 devices').click();

  await expect(app.getText('0 of 3 selected')).toBeVisible();
  await expect
    .poll(async () => (await listDevices({ client, path: { siteId: site.id } })).data)
    .toMatchObject([
      { name: 'Light 1', zoneId: zone.id, state: 'online' },
      { name: 'Motion sensor 1', zoneId: zone.id, state: 'online' },
    ]);
});
