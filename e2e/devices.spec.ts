import { listDevices, type Site } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { expect, test } from './support/fixtures';
import { setGatewayBehaviour } from './support/simulator';
import { createTestZone, getDeviceSerial } from './support/test-data';

async function fetchDevices(client: Client, site: Site) {
  return (await listDevices({ client, path: { siteId: site.id } })).data;
}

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

test('a device is moved to another zone', async ({
  app,
  page,
  account,
  client,
  site,
  gateway,
  light,
}) => {
  const targetZone = await createTestZone(client, site, 'Workshop');
  await app.signIn(account);
  await app.openSettings(site);
  await app.getCard(gateway.name).click();
  await app.getCard(light.name).click();

  await app.getCard('Move to another zone').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Zone/ }).click();
  await page.getByRole('radio', { name: targetZone.name }).click();
  await app.getButton('Save').click();
  await expect(app.getCard('Move to another zone')).toContainText(targetZone.name);
  expect(await fetchDevices(client, site)).toMatchObject([{ zoneId: targetZone.id }]);
});

test('a device is removed', async ({ app, page, account, client, site, gateway, light }) => {
  await app.signIn(account);
  await app.openSettings(site);
  await app.getCard(gateway.name).click();
  await app.getCard(light.name).click();

  await app.getButton('Remove device').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(app.getText('This gateway has no devices yet.')).toBeVisible();
  expect(await fetchDevices(client, site)).toEqual([]);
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
    .poll(() => fetchDevices(client, site))
    .toMatchObject([
      { name: 'Light 1', zoneId: zone.id, state: 'online' },
      { name: 'Motion sensor 1', zoneId: zone.id, state: 'online' },
    ]);
});
