import { createSchedule, listSchedules } from '@/api/generated';

import { getTimezoneAtHour } from './support/access-data';
import { expect, test } from './support/fixtures';
import { DAY_NAMES } from './support/schedules-page';
import { getSimulatedState } from './support/simulator';

test.use({ siteTimezone: getTimezoneAtHour(12) });

test.beforeEach(async ({ app, account, site, zone }) => {
  await app.signIn(account);
  await app.openZone(site, zone);
  await app.getCard('Schedules').click();
});

test('Acceptance check 6: overlapping schedule', async ({ app, schedules, client, site, zone }) => {
  const { data: existingSchedule } = await createSchedule({
    client,
    path: { zoneId: zone.id },
    body: { days: [1], start: '09:00', end: '18:00', targetMode: 'auto' },
    throwOnError: true,
  });

  await schedules.submitSchedule({
    dayNames: ['Monday'],
    from: '17:00',
    until: '20:00',
    modeName: 'Stealth',
  });

  await expect(app.getText(/^Overlaps Auto, Monday 09:00\s–\s18:00/)).toBeInViewport();
  const { data: storedSchedules } = await listSchedules({ client, path: { siteId: site.id } });
  expect(storedSchedules).toEqual([existingSchedule]);
});

test('a schedule that covers the current time switches the mode', async ({
  app,
  schedules,
  zoneDetail,
  light,
}) => {
  await schedules.submitSchedule({
    dayNames: DAY_NAMES,
    from: '11:00',
    until: '14:00',
    modeName: 'Stealth',
  });

  await expect(app.getText('Running now')).toBeVisible();
  await app.getButton('Back').click();
  await expect(zoneDetail.getModeOption('Stealth')).toBeChecked();
  await expect.poll(() => getSimulatedState(light.serial)).toMatchObject({ on: true, level: 30 });
});
