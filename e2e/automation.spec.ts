import { getZone } from '@/api/generated';

import { expect, test } from './support/fixtures';
import { getSimulatedState, sendReading, setWallSwitch, triggerMotion } from './support/simulator';

const VACANCY_TIMEOUT_SECONDS = 600;
const REMAINING_SECONDS = 10;

test.beforeEach(async ({ app, zoneDetail, account, site, zone, light }) => {
  await app.signIn(account);
  await app.openZone(site, zone);
  await expect(zoneDetail.getDeviceSwitch(light)).not.toBeChecked();
});

test('motion lights a zone in the open app without a refresh', async ({
  app,
  zoneDetail,
  light,
  motionSensor,
}) => {
  await triggerMotion(motionSensor.serial);

  await expect(app.getText('Occupied')).toBeVisible();
  await expect(app.getText('On · 100%')).toBeVisible();
  await expect(zoneDetail.masterSwitch).toBeChecked();
  expect(await getSimulatedState(light.serial)).toMatchObject({ on: true, level: 100 });
});

// Both readings are back-dated, so the real sweep reaches the deadline after REMAINING_SECONDS.
test('Acceptance check 5: vacancy in Auto mode', async ({
  zoneDetail,
  client,
  zone,
  light,
  motionSensor,
}) => {
  const fetchZone = async () => (await getZone({ client, path: { zoneId: zone.id } })).data;
  const sendOccupancy = (value: number, ageSeconds: number) =>
    sendReading(motionSensor.serial, { kind: 'occupancy', value, ageSeconds });
  expect(zone).toMatchObject({ mode: 'auto', vacancyTimeoutMin: 10 });

  await sendOccupancy(1, VACANCY_TIMEOUT_SECONDS + 60);
  await expect(zoneDetail.masterSwitch).toBeChecked();

  await sendOccupancy(0, VACANCY_TIMEOUT_SECONDS - REMAINING_SECONDS);
  await expect
    .poll(fetchZone)
    .toMatchObject({ status: { code: 'vacancy_countdown' }, lights: { onCount: 1 } });

  await expect(zoneDetail.masterSwitch).not.toBeChecked({ timeout: 30_000 });
  expect(await fetchZone()).toMatchObject({ status: { code: 'vacant' } });
  expect(await getSimulatedState(light.serial)).toMatchObject({ on: false });
});

test('Resume ends the override of a wall switch', async ({ app, zoneDetail, light }) => {
  await zoneDetail.sendCommand(zoneDetail.getModeOption('Off'));
  await setWallSwitch(light.serial, 20);
  await expect(app.getText(/^Held by a wall switch/)).toBeVisible();

  await app.getCard('Resume').click();

  await expect.poll(() => getSimulatedState(light.serial)).toMatchObject({ on: false });
});
