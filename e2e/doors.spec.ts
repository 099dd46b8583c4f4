import { readFile } from 'node:fs/promises';

import { listAccessEvents, listAlerts, openDoor } from '@/api/generated';

import { ALWAYS, armZone, getTimezoneAtHour, grantDoor } from './support/access-data';
import { expect, test } from './support/fixtures';
import { getSimulatedState, triggerAccess, triggerMotion } from './support/simulator';

test.describe('at 19:00 site time', () => {
  test.use({ siteTimezone: getTimezoneAtHour(19) });

  test('Acceptance check 7: occupant outside window', async ({
    app,
    client,
    site,
    door,
    occupant,
  }) => {
    const officeHours = { ...ALWAYS, from: '08:00', to: '18:00', endsNextDay: false };
    await grantDoor(client, door, { membershipId: occupant.membershipId }, officeHours);
    await app.signIn(occupant);
    await app.getCard(site.name).click();

    await app.getButton(`Open ${door.name}`).click();

    await expect(app.getText('Outside the permitted hours')).toBeVisible();
    const { data: log } = await listAccessEvents({ client, path: { siteId: site.id } });
    expect(log?.results).toMatchObject([
      {
        result: 'denied',
        reason: 'outside_window',
        personName: occupant.displayName,
        commandId: null,
      },
    ]);
    expect(await getSimulatedState(door.serial)).toMatchObject({ locked: true });
  });
});

test.describe('at 23:00 site time', () => {
  test.use({ siteTimezone: getTimezoneAtHour(23) });

  test('a night entry that disarms the zone raises no alert', async ({
    app,
    client,
    site,
    zone,
    door,
    light,
    motionSensor,
    occupant,
  }) => {
    const nightTerms = { ...ALWAYS, from: '21:00', to: '02:00', disarmZoneIds: [zone.id] };
    await grantDoor(client, door, { membershipId: occupant.membershipId }, nightTerms);
    await armZone(client, zone);
    await app.signIn(occupant);
    await app.getCard(site.name).click();

    await app.getButton(`Open ${door.name}`).click();
    await expect(app.getText('Unlocked')).toBeVisible();
    await triggerMotion(motionSensor.serial);

    await expect.poll(() => getSimulatedState(light.serial)).toMatchObject({ on: true });
    const { data: alerts } = await listAlerts({ client, query: { siteId: site.id } });
    expect(alerts?.results).toEqual([]);
  });
});

test('a forced opening appears live', async ({ app, account, site, door }) => {
  await app.signIn(account);
  await app.openAccess(site, 'Doors');
  await expect(app.getButton(`Open ${door.name}`)).toBeEnabled();

  await triggerAccess(door.serial, 'forced');

  await expect(app.getText('Forced')).toBeVisible();
  await expect(app.getText(/^Forced open/)).toBeVisible();
});

test('the log exports as CSV', async ({ app, page, account, site, door, occupant }) => {
  await openDoor({ client: occupant.client, path: { doorId: door.id }, body: {} });
  await app.signIn(account);
  await app.openAccess(site, 'Log');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Export CSV').click(),
  ]);

  const content = await readFile(await download.path(), 'utf8');
  expect(content.trimEnd().split('\r\n')).toEqual([
    `\uFEFFTime (${site.timezone}),Door,Person,E-mail,Result,Method,Note`,
    expect.stringContaining(
      `,${door.name},${occupant.displayName},${occupant.email},Denied,App,No access to this door`,
    ),
  ]);
});
