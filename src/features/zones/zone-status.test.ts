import { describeZoneStatus } from '@/features/zones/zone-status';
import { i18n } from '@/lib/i18n';

const NOW = Date.parse('2027-03-01T14:20:00+08:00');

function describeStatus(status) {
  return describeZoneStatus({ until: null, actorName: null, ...status }, NOW, i18n.t);
}

it('counts down to the switch-off', () => {
  const status = { code: 'vacancy_countdown', until: '2027-03-01T14:24:00+08:00' };

  expect(describeStatus(status)).toBe('Lights off in 4 min');
});

it('shows the switch-off time once a cached countdown has elapsed', () => {
  const status = { code: 'vacancy_countdown', until: '2027-03-01T14:05:00+08:00' };

  expect(describeStatus(status)).toBe('Lights due off at 14:05');
});

it('names the actor of an override and its end in site time', () => {
  const status = { code: 'override', until: '2027-03-01T19:00:00+08:00', actorName: "Minh O'Neil" };

  expect(describeStatus(status)).toBe("Held by Minh O'Neil until 19:00");
});

it('attributes an override without an actor to a wall switch', () => {
  const status = { code: 'override', until: '2027-03-01T19:00:00+08:00' };

  expect(describeStatus(status)).toBe('Held by a wall switch until 19:00');
});

it('explains why Auto does not switch a zone without a motion sensor', () => {
  expect(describeStatus({ code: 'no_motion_sensor' })).toBe('Auto needs a motion sensor');
});
