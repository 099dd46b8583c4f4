import { readFile } from 'node:fs/promises';

import { getEnergy, updateSite } from '@/api/generated';

import { getTimezoneAtHour } from './support/access-data';
import { expect, test } from './support/fixtures';
import { sendReading } from './support/simulator';

test.use({ siteTimezone: getTimezoneAtHour(12) });

test.beforeEach(async ({ client, site, meter }) => {
  await sendReading(meter.serial, { kind: 'kwh', value: 0 });
  await sendReading(meter.serial, { kind: 'kwh', value: 60 });
  await expect
    .poll(async () => (await getEnergy({ client, path: { siteId: site.id } })).data?.actualKwh)
    .toBe(60);
});

test('Acceptance check 9: savings figure', async ({ app, account, site }) => {
  await app.signIn(account);
  await app.openEnergy(site, 'Day');

  await app.getButton('Set a baseline').click();
  await app.getField('Baseline (kWh a day)').fill('100');
  await app.getButton('Save').click();

  await expect(app.getText('40% saved so far')).toBeVisible();
});

test("export a day's energy as CSV", async ({ app, account, client, page, site }) => {
  const body = { baselineKwhPerDay: 100, tariffPerKwh: 0.25, currency: 'SGD' };
  await updateSite({ client, path: { siteId: site.id }, body, throwOnError: true });
  await app.signIn(account);
  await app.openEnergy(site, 'Day');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Export CSV').click(),
  ]);

  const rows = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(rows[0]).toContain('Baseline (kWh),Saved (kWh),Saved (SGD)');
  expect(rows.at(-1)).toBe(`Total,60.0,60.0,100.0,40.0,10.0,So far,,${site.name}`);
});
