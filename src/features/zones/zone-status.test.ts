import { describeZoneStatus } from '@/features/zones/zone-status';
import { i18n } from '@/lib/i18n';
import { buildZone, buildZoneStatus } from '@dev/fake-api';

// Friday, in the site's timezone.
const CLOCK = { now: Date.parse('2027-03-05T14:20:00+08:00'), today: '2027-03-05' };

function describeStatus(status, zoneOverrides = {}) {
  const zone = buildZone({ status: buildZoneStatus(status), ...zoneOverrides });
  return describeZoneStatus(zone, CLOCK, i18n.t);
}

it.each([
  ['no_lights', 'No lights yet'],
  ['no_motion_sensor', 'Auto needs a motion sensor'],
  ['awaiting_motion_sensor', 'Waiting for motion'],
  ['occupied', 'Lights on while occupied'],
  ['vacant', 'Off until someone comes in'],
  ['standby', 'At 30% until someone comes in'],
  ['sensors_offline', 'Lit while sensors are offline'],
  ['armed', 'Armed'],
  ['intrusion', 'Lit by an intrusion'],
  ['manual', 'Set by hand'],
  ['off', 'Off until the mode changes'],
])('describes code %s without an end time', (code, expectedText) => {
  expect(describeStatus({ code })).toBe(expectedText);
});

it.each([
  ['vacancy_countdown', '2027-03-05T14:24', 'Lights off in 4 min'],
  ['vacancy_countdown', '2027-03-05T14:05', 'Lights due off at 14:05'],
  ['standby_countdown', '2027-03-05T14:24', 'Dims to 30% in 4 min'],
  ['standby_countdown', '2027-03-05T14:05', 'Due to dim at 14:05'],
  ['armed', '2027-03-05T18:00', 'Armed until 18:00'],
  ['manual', '2027-03-05T19:00', 'Set by hand until 19:00'],
  ['off', '2027-03-08T08:00', 'Off until Mon 08:00'],
  ['off', '2027-03-11T08:00', 'Off until Thu 08:00'],
  ['off', '2027-03-12T08:00', 'Off until 12 Mar 08:00'],
])('describes code %s until %s in site time', (code, siteTime, expectedText) => {
  expect(describeStatus({ code, until: `${siteTime}:00+08:00` })).toBe(expectedText);
});

it.each([
  [true, 'Holding 500 lx with daylight'],
  [false, 'Holding 500 lx'],
])('gives the lux target with daylightHarvest=%s', (daylightHarvest, expectedText) => {
  expect(describeStatus({ code: 'holding_lux' }, { luxTarget: 500, daylightHarvest })).toBe(
    expectedText,
  );
});

it('attributes Off to a closed day', () => {
  const until = '2027-03-08T00:00:00+08:00';
  const calendar = { scheduleId: null, closedDayId: 'closed-day-1', nextBoundaryAt: until };

  expect(describeStatus({ code: 'off', until }, { calendar })).toBe(
    'Closed day · off until Mon 00:00',
  );
});

it.each([
  ['user', "Minh O'Neil", "Held by Minh O'Neil until 19:00"],
  ['user', null, 'Held by a manager until 19:00'],
  ['scene', 'Cleaning', 'Held by scene “Cleaning” until 19:00'],
  ['wall_switch', null, 'Held by a wall switch until 19:00'],
])('describes an override with cause %s and actorName %s', (cause, actorName, expectedText) => {
  const until = '2027-03-05T19:00:00+08:00';

  expect(describeStatus({ code: 'override', until, cause, actorName })).toBe(expectedText);
});

it.each([
  [{ rearmAt: null }, 'Disarmed by an entry at 14:00'],
  [{ rearmAt: '2027-03-05T14:45:00+08:00' }, 'Disarmed · re-arms in 25 min'],
  [{ rearmAt: '2027-03-05T14:19:00+08:00' }, 'Disarmed by an entry at 14:00'],
  [{ calendar: { nextBoundaryAt: '2027-03-05T14:25:00+08:00' } }, 'Disarmed by an entry at 14:00'],
])('describes a disarmed zone with %j', (overrides, expectedText) => {
  const zone = {
    disarmedAt: '2027-03-05T14:00:00+08:00',
    rearmAt: '2027-03-05T14:30:00+08:00',
    ...overrides,
  };

  expect(describeStatus({ code: 'vacant' }, zone)).toBe(expectedText);
});
