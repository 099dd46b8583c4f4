import { getCommand } from '@/api/generated';

import { expect, test } from './support/fixtures';
import { getSimulatedState, setGatewayBehaviour } from './support/simulator';

test.beforeEach(async ({ app, zoneDetail, account, site, zone, light }) => {
  await app.signIn(account);
  await app.openZone(site, zone);
  await expect(zoneDetail.getDeviceSwitch(light)).toBeEnabled();
});

test('Acceptance check 3: dim a light', async ({ app, zoneDetail, client, light }) => {
  const { id: commandId } = await zoneDetail.setLevel(40);

  await expect(app.getText('On · 40%')).toBeVisible();
  await expect(zoneDetail.dimmer).toBeEnabled();
  await expect(zoneDetail.dimmer).toHaveAttribute('aria-valuenow', '40');
  expect((await getCommand({ client, path: { commandId } })).data?.status).toBe('done');
  expect(await getSimulatedState(light.serial)).toMatchObject({ on: true, level: 40 });
});

test('Acceptance check 4: command timeout', async ({ app, zoneDetail, client, gateway, light }) => {
  await setGatewayBehaviour(gateway.serial, 'silent');
  const { masterSwitch } = zoneDetail;

  const { id: commandId, createdAt, expiresAt } = await zoneDetail.sendCommand(masterSwitch);

  const lifetimeSeconds = (Date.parse(expiresAt) - Date.parse(createdAt)) / 1000;
  expect(Math.round(lifetimeSeconds)).toBe(15);
  await expect(masterSwitch).toBeChecked();
  await expect(masterSwitch).toBeDisabled();

  await expect(app.getText('Device did not respond')).toBeVisible({ timeout: 30_000 });
  await expect(masterSwitch).not.toBeChecked();
  await expect(masterSwitch).toBeEnabled();
  await expect
    .poll(async () => (await getCommand({ client, path: { commandId } })).data?.status)
    .toBe('expired');
  expect(await getSimulatedState(light.serial)).toMatchObject({ on: false });
});
