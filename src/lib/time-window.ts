import type { TFunction } from 'i18next';
import { z } from 'zod';

import { formatWeekday, MINUTES_PER_HOUR } from '@/lib/time';

/** A weekly window on the site's wall clock. It includes `from` and excludes `to` (both HH:mm). */
export type TimeWindow = {
  /** The days on which the window starts; 0 is Sunday. */
  days: number[];
  from: string;
  to: string;
  endsNextDay: boolean;
};

const MIN_DAY_RANGE_LENGTH = 3;

export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const HOUR_AXIS_LABELS = ['00', '06', '12', '18', '24'];
export const MIDNIGHT = '00:00';
/** In display order. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const OFFICE_HOURS = { from: '08:00', to: '18:00', endsNextDay: false };
export const ALWAYS_WINDOW: TimeWindow = {
  days: WEEK_DAYS,
  from: MIDNIGHT,
  to: MIDNIGHT,
  endsNextDay: true,
};

/** Returns the minutes since midnight of a `time` in HH:mm format. */
export function parseClockTime(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

export function formatClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function getDayPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

function isAllDay({ from, to }: TimeWindow): boolean {
  return from === MIDNIGHT && to === MIDNIGHT;
}

export function isAlways(window: TimeWindow): boolean {
  return isAllDay(window) && window.days.length === WEEK_DAYS.length;
}

function groupConsecutiveDays(days: readonly number[]): number[][] {
  const runs: number[][] = [[]];
  for (const day of WEEK_DAYS) {
    if (days.includes(day)) {
      runs.at(-1)?.push(day);
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length > 0);
}

/** Returns "Mon–Wed, Sat" for `days` of [1, 2, 3, 6]. */
export function formatDays(days: readonly number[], t: TFunction): string {
  if (days.length === WEEK_DAYS.length) {
    return t('time.everyDay');
  }
  return groupConsecutiveDays(days)
    .map((run) => run.map((day) => formatWeekday(day)))
    .flatMap((names) =>
      names.length < MIN_DAY_RANGE_LENGTH
        ? names
        : t('time.dayRange', { first: names[0], last: names.at(-1) }),
    )
    .join(', ');
}

export function formatTimeRange(range: Omit<TimeWindow, 'days'>, t: TFunction): string {
  const { from, to, endsNextDay } = range;
  const hasNextDaySuffix = endsNextDay && (to !== MIDNIGHT || from === MIDNIGHT);
  return t(hasNextDaySuffix ? 'time.timeRangeNextDay' : 'time.timeRange', { from, to });
}

export function formatTimeWindow(window: TimeWindow, t: TFunction): string {
  if (isAlways(window)) {
    return t('time.always');
  }
  const times = isAllDay(window) ? t('time.allDay') : formatTimeRange(window, t);
  return t('time.window', { days: formatDays(window.days, t), times });
}

export function createTimeWindowSchema(t: TFunction) {
  return z
    .object({
      days: z.array(z.number()).min(1, t('time.fields.daysRequired')),
      from: z.string(),
      to: z.string(),
      endsNextDay: z.boolean(),
    })
    .refine(({ from, to, endsNextDay }) => endsNextDay || to > from, {
      path: ['to'],
      error: t('errors.codes.end_before_start'),
    })
    .refine(({ from, to, endsNextDay }) => !endsNextDay || to <= from, {
      path: ['to'],
      error: t('errors.codes.window_too_long'),
    });
}
