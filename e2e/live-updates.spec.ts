import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, secondApp, secondZoneDetail, account, site, zone, light }) => {
  for (const phone of [app, secondApp]) {
    await phone.signIn(account);
    await phone.openZone(site, zone);
  }
  await expect(secondZoneDetail.getDeviceSwitch(light)).toBeEnabled();
});

test('two phones show the same mode and level without a refresh', async ({
  zoneDetail,
  secondZoneDetail,
}) => {
  await zoneDetail.getModeOption('Manual').click();
  await expect(secondZoneDetail.getModeOption('Manual')).toBeChecked();

  await secondZoneDetail.setLevel(60);
  await expect(zoneDetail.dimmer).toHaveAttribute('aria-valuenow', '60');
});

test('a new schedule appears on a second phone without a refresh', async ({
  app,
  secondApp,
  schedules,
}) => {
  await app.getCard('Schedules').click();
  await secondApp.getCard('Schedules').click();
  await expect(secondApp.getText('No schedules yet')).toBeVisible();

  await schedules.submitSchedule({
    dayNames: ['Friday'],
    from: '19:00',
    until: '22:00',
    modeName: 'Stealth',
  });

  await expect(secondApp.getCard('19:00 – 22:00')).toContainText('Stealth');
});
