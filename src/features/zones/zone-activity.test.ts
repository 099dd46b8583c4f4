import { describeActivityCause, describeActivityChange } from '@/features/zones/zone-activity';
import { i18n } from '@/lib/i18n';
import { buildZoneActivity } from '@dev/fake-api';

it.each([
  [{ kind: 'mode_changed', mode: 'stealth' }, 'Mode set to Stealth'],
  [{ kind: 'mode_resumed', mode: 'auto' }, 'Auto resumed'],
  [{ kind: 'lights_changed', level: 40 }, 'Lights set to 40%'],
  [{ kind: 'lights_changed', level: 0 }, 'Lights switched off'],
  [{ kind: 'lights_changed', level: 40, deviceName: 'Desk' }, 'Desk set to 40%'],
  [{ kind: 'lights_changed', level: 0, deviceName: 'Desk' }, 'Desk switched off'],
  [{ kind: 'lights_changed', level: null }, 'Lights set by a scene'],
])('describes the change %j', (overrides, expectedText) => {
  expect(describeActivityChange(buildZoneActivity(overrides), i18n.t)).toBe(expectedText);
});

it.each([
  ['user', 'Minh', 'By Minh'],
  ['user', null, 'From the app'],
  ['scene', 'Cleaning', 'By scene “Cleaning”'],
  ['wall_switch', null, 'At a wall switch'],
  ['schedule_end', null, 'A schedule ended'],
  ['authorised_entry', 'Rosa', 'Disarmed when Rosa came in'],
  ['rearming', null, 'Re-armed after 30 minutes empty'],
  ['intrusion', null, 'Motion during Anti-theft'],
])('describes cause %s with actorName %s', (cause, actorName, expectedText) => {
  expect(describeActivityCause(buildZoneActivity({ cause, actorName }), i18n.t)).toBe(expectedText);
});
