import { t } from 'i18next';

import '@/lib/i18n';

import { ALWAYS_WINDOW, createTimeWindowSchema, formatDays, formatTimeWindow } from './time-window';

it.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[0, 5, 6], 'Fri–Sun'],
  [[1, 2, 3, 6], 'Mon–Wed, Sat'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('formats the days %j as %s', (days, expected) => {
  expect(formatDays(days, t)).toBe(expected);
});

it.each([
  [{}, 'Always'],
  [{ days: [6] }, 'Sat all day'],
  [{ days: [6], from: '18:00' }, 'Sat 18:00 – 00:00'],
  [{ days: [5], from: '22:00', to: '06:00' }, 'Fri 22:00 – 06:00 next day'],
  [{ from: '09:00', to: '12:00', endsNextDay: false }, 'Every day 09:00 – 12:00'],
])('formats the window %j as %s', (overrides, expected) => {
  expect(formatTimeWindow({ ...ALWAYS_WINDOW, ...overrides }, t)).toBe(expected);
});

it.each([
  ['09:00', '18:00', false, true],
  ['22:00', '06:00', true, true],
  ['09:00', '09:00', true, true],
  ['22:00', '06:00', false, false],
  ['09:00', '09:00', false, false],
  ['09:00', '09:01', true, false],
])('validates %s to %s with endsNextDay %s as %s', (from, to, endsNextDay, expected) => {
  const result = createTimeWindowSchema(t).safeParse({ days: [1], from, to, endsNextDay });

  expect(result.success).toBe(expected);
});
