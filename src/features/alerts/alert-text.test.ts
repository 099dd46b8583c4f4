import {
  formatAlertDescription,
  formatAlertOutcome,
  formatAlertTitle,
  listAlertEvents,
} from '@/features/alerts/alert-text';
import { i18n } from '@/lib/i18n';
import { buildAlert } from '@dev/fake-api';

const { t } = i18n;
const TODAY = '2027-01-04';
const buildTimestamp = (time, date = TODAY) => `${date}T${time}:00+07:00`;

it.each([
  [{ count: 1 }, 'Motion in Bay', '1 movement during Anti-theft'],
  [{ count: 6 }, 'Motion in Bay', '6 movements during Anti-theft'],
  [{ kind: 'door_forced' }, 'Bay forced open', 'Opened without being unlocked'],
  [{ kind: 'temp_range', value: -12.34 }, 'Bay at -12.3\u00a0°C', 'Outside its temperature limits'],
  [{ kind: 'offline' }, 'Bay is offline', 'Contact lost with all its devices'],
  [{ kind: 'offline', deviceId: 'device-1' }, 'Bay is offline', 'Stopped answering its gateway'],
  [{ kind: 'offline', state: 'cleared' }, 'Bay was offline', 'Contact lost with all its devices'],
  [{ kind: 'low_battery', value: 9 }, 'Bay has a low battery', 'Down to 9%'],
])('formats the title and description of %j', (fields, expectedTitle, expectedDescription) => {
  const alert = buildAlert({ sourceName: 'Bay', ...fields });

  expect(formatAlertTitle(alert, undefined, t)).toBe(expectedTitle);
  expect(formatAlertDescription(alert, t)).toBe(expectedDescription);
});

it.each([
  [{ ackAt: buildTimestamp('11:02'), ackByName: 'Minh' }, 'Acknowledged by Minh · 11:02'],
  [{ ackAt: buildTimestamp('23:50', '2027-01-03') }, 'Acknowledged · 3 Jan 23:50'],
  [
    { ackAt: buildTimestamp('06:30'), clearedAt: buildTimestamp('06:41') },
    'Back after 12 min · 06:41',
  ],
])('formats the outcome of %j', (fields, expected) => {
  const alert = buildAlert({ kind: 'offline', at: buildTimestamp('06:29'), ...fields });

  expect(formatAlertOutcome(alert, TODAY, t)).toBe(expected);
});

it.each([
  ['Thermometer', 'Thermometer in Lobby is offline'],
  ['Lobby thermometer', 'Lobby thermometer is offline'],
])('names the zone of the device "%s" once', (sourceName, expected) => {
  const alert = buildAlert({ kind: 'offline', deviceId: 'device-1', sourceName });

  expect(formatAlertTitle(alert, 'Lobby', t)).toBe(expected);
});

it('orders a repeat after an earlier acknowledgement', () => {
  const alert = buildAlert({
    count: 2,
    ackAt: buildTimestamp('14:05'),
    lastAt: buildTimestamp('14:09'),
  });

  expect(listAlertEvents(alert, t).map(({ type }) => type)).toEqual([
    'raised',
    'acked',
    'repeated',
  ]);
});

it("starts a gateway's history with the loss of contact", () => {
  const [event] = listAlertEvents(buildAlert({ kind: 'offline' }), t);

  expect(event.text).toBe('Contact lost');
});
