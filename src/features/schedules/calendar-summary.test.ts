import { t } from 'i18next';

import '@/lib/i18n';

import { formatCalendarSummary } from './calendar-summary';

it.each([
  [{}, 'None active'],
  [{ nextBoundaryAt: '2027-02-03T19:00:00+08:00' }, 'Next at 19:00'],
  [{ nextBoundaryAt: '2027-02-04T06:00:00+08:00' }, 'Thu 06:00'],
  [{ nextBoundaryAt: '2027-02-10T06:00:00+08:00' }, '10 Feb 06:00'],
  [{ nextBoundaryAt: '2027-02-04T00:00:00+08:00', closedDayId: 'holiday' }, 'Closed today'],
])('formats %j as "%s"', (overrides, expected) => {
  const calendar = { scheduleId: null, closedDayId: null, nextBoundaryAt: null, ...overrides };

  expect(formatCalendarSummary(calendar, '2027-02-03', t)).toBe(expected);
});
