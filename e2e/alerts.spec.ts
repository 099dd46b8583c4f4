import { addMember } from './support/access-data';
import { expect, test } from './support/fixtures';
import { getSimulatedState, triggerAccess, triggerMotion } from './support/simulator';

test('Acceptance check 8: Anti-theft intrusion', async ({
  app,
  secondApp: managerApp,
  zoneDetail,
  account,
  client,
  site,
  zone,
  light,
  motionSensor,
}) => {
  await managerApp.signIn(await addMember(client, site, 'manager'));
  await managerApp.openAlerts(site);
  await managerApp.getButton('Turn on').click();
  await expect(managerApp.getText('All clear')).toBeVisible();
  await app.signIn(account);
  await app.openZone(site, zone);
  await zoneDetail.sendCommand(zoneDetail.getModeOption('Anti-theft'));

  await triggerMotion(motionSensor.serial);

  await expect(managerApp.getText(`Motion in ${zone.name}`)).toBeVisible();
  await expect.poll(() => getSimulatedState(light.serial)).toMatchObject({ on: true, level: 100 });
  await managerApp.getButton(`Notification: Motion in ${zone.name} during Anti-theft`).click();
  await expect(managerApp.getText('Alert raised')).toBeVisible();
  await expect(managerApp.getText(`Motion in ${zone.name}`)).toBeVisible();
});

test('an acknowledged alert leaves the open list and names the manager', async ({
  app,
  client,
  site,
  door,
}) => {
  const manager = await addMember(client, site, 'manager');
  await triggerAccess(door.serial, 'forced');
  await app.signIn(manager);
  await app.openAlerts(site);
  await expect(app.getText(`${door.name} forced open`)).toBeVisible();

  await app.getText('Acknowledge').click();

  await expect(app.getText('All clear')).toBeVisible();
  await expect(app.getText(new RegExp(`^Acknowledged by ${manager.displayName}`))).toBeVisible();
});
