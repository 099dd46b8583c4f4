import { isCurrentPeriod } from '@/features/energy/periods';

it.each([
  ['day', '2027-01-10', '2027-01-10', true],
  ['day', '2027-01-09', '2027-01-10', false],
  ['week', '2027-01-04', '2027-01-10', true],
  ['week', '2027-01-04', '2027-01-11', false],
  ['month', '2026-12-01', '2026-12-31', true],
  ['month', '2026-12-01', '2027-01-01', false],
])('isCurrentPeriod(%s, %s, %s) is %s', (period, firstDate, today, expected) => {
  expect(isCurrentPeriod(period, firstDate, today)).toBe(expected);
});
