import { expect, test } from './support/fixtures';
import { setGatewayBehaviour } from './support/simulator';
import { getDeviceSerial } from './support/test-data';

test('Acceptance check 2: add a device', async ({ app, page, account, site, zone, gateway }) => {
  await app.signIn(account);
  await app.openZone(site, zone);

  await app.getButton('Add device').click();
  await app.scanQrCode(getDeviceSerial(gateway, 'light'));
  await page.getByRole('radio', { name: 'Light', exact: true }).click();
  // A connected gateway confirms too quickly for the pending state to be observed.
  await setGatewayBehaviour(gateway.serial, 'disconnect');
  await app.getButton('Add device').click();
  await expect(app.getText('Pending')).toBeVisible();

  await setGatewayBehaviour(gateway.serial, 'acknowledge');
  await expect(app.getText('Online')).toBeVisible();
});
