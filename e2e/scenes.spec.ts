import { expect, test } from './support/fixtures';
import { getSimulatedState, setWallSwitch } from './support/simulator';

test('a scene created from a zone restores its light level', async ({
  app,
  account,
  site,
  zone,
  light,
}) => {
  await setWallSwitch(light.serial, 40);
  await app.signIn(account);
  await app.openZone(site, zone);
  await app.getCard('Scenes').click();
  await app.getButton('New scene').click();
  await app.getField('Name').fill('Evening');
  await app.getButton('Save scene').click();
  await setWallSwitch(light.serial, 90);

  await app.getButton('Run Evening').click();

  await expect(app.getText(/· The device responded$/)).toBeVisible();
  expect(await getSimulatedState(light.serial)).toMatchObject({ on: true, level: 40 });
});
