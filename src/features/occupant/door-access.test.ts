import { describeDoorAccess } from '@/features/occupant/door-access';
import { i18n } from '@/lib/i18n';

const MONDAY = '2027-03-01';
const NO_ACCESS = { isAllowed: false, until: null, nextStart: null, nextEnd: null };
const buildTimestamp = (dayAndTime) => dayAndTime && `2027-03-${dayAndTime}:00+07:00`;

it.each([
  [null, 'Access at any time'],
  ['01T19:00', 'Access until 19:00'],
  ['02T02:00', 'Access until Tue 02:00'],
])('describes access until %s as "%s"', (until, expected) => {
  const access = { ...NO_ACCESS, isAllowed: true, until: buildTimestamp(until) };

  expect(describeDoorAccess(access, MONDAY, i18n.t)).toBe(expected);
});

it.each([
  ['01T21:00', '02T02:00', 'Next: 21:00 – 02:00'],
  ['04T09:00', '04T12:00', 'Next: Thu 09:00 – 12:00'],
  ['08T09:00', '08T12:00', 'Next: 8 Mar 09:00 – 12:00'],
  ['06T00:00', '07T00:00', 'Access from Sat 00:00'],
  [null, null, 'Your access has ended'],
])('describes the next window from %s to %s as "%s"', (start, end, expected) => {
  const access = { ...NO_ACCESS, nextStart: buildTimestamp(start), nextEnd: buildTimestamp(end) };

  expect(describeDoorAccess(access, MONDAY, i18n.t)).toBe(expected);
});
