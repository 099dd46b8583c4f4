import { expect, test } from './support/fixtures';
import { getSimulatedState, triggerMotion } from './support/simulator';

test.beforeEach(async ({ app, zoneDetail, account, site, zone, light }) => {
  await app.signIn(account);
  await app.openZone(site, zone);
  await expect(zoneDetail.getDeviceSwitch(light)).toBeEnabled();
});

test('Acceptance check 10: offline app', async ({ app, page, zoneDetail, zone, light, aircon }) => {
  await expect(app.getText(aircon.name)).toBeVisible();
  await app.getButton('Back').click();
  await app.disconnectNetwork();

  await app.getCard(zone.name).click();

  await expect(zoneDetail.masterSwitch).toBeDisabled();
  await expect(zoneDetail.dimmer).toBeDisabled();
  await expect(zoneDetail.getModeOption('Auto')).toBeDisabled();
  await expect(zoneDetail.getModeOption('Manual')).toBeDisabled();
  await expect(zoneDetail.getDeviceSwitch(light)).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Air-con' })).toBeDisabled();
  await expect(page.getByRole('slider', { disabled: false })).toHaveCount(0);
  await expect(app.getButton('Increase Temperature')).toBeDisabled();
  await expect(app.getButton('Add device')).toBeDisabled();
  await expect(app.getButton('Zone options')).toBeDisabled();
  await expect(app.offlineBanner).toBeVisible();
});

test('a cold start without a network shows the cached data', async ({
  app,
  zoneDetail,
  site,
  zone,
  light,
}) => {
  await expect.poll(() => app.readStorage()).toContain(light.id);
  await app.disconnectNetwork();

  await app.launchApp();
  await app.openZone(site, zone);

  await expect(zoneDetail.getDeviceSwitch(light)).toBeDisabled();
  await expect(app.offlineBanner).toBeVisible();
});

test('reconnecting shows what changed while offline', async ({
  app,
  zoneDetail,
  light,
  motionSensor,
}) => {
  await app.disconnectNetwork();
  await expect(app.offlineBanner).toBeVisible();
  await triggerMotion(motionSensor.serial);
  await expect.poll(() => getSimulatedState(light.serial)).toMatchObject({ on: true });

  await app.reconnectNetwork();

  await expect(zoneDetail.masterSwitch).toBeChecked();
  await expect(zoneDetail.masterSwitch).toBeEnabled();
  await expect(app.offlineBanner).toBeHidden();
});
