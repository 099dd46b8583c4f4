import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';
import { useState, useSyncExternalStore } from 'react';

dayjs.extend(utc);

export const MINUTES_PER_HOUR = 60;

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const DATE_FORMAT = 'YYYY-MM-DD';
const WEEKDAY_FORMATS = { narrow: 'dd', short: 'ddd', long: 'dddd' };
/** Beyond this many days a weekday alone is ambiguous. */
const MAX_WEEKDAY_DISTANCE = 6;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Formats the wall-clock part of an ISO 8601 `timestamp`, independently of the phone's timezone. */
export function formatSiteTime(timestamp: string, template = 'HH:mm'): string {
  return dayjs.utc(timestamp.slice(0, WALL_CLOCK_LENGTH)).format(template);
}

/** Formats an ISO 8601 date or timestamp, with its year if that is not the year of `today`. */
export function formatDate(date: string, today: string, t: TFunction): string {
  const isCurrentYear = formatSiteTime(date, 'YYYY') === formatSiteTime(today, 'YYYY');
  return formatSiteTime(date, t(isCurrentYear ? 'time.dateFormat' : 'time.dateWithYearFormat'));
}

/** Returns "6 Feb", "6–8 Feb" or "30 Jan – 2 Feb" for an inclusive range of ISO 8601 dates. */
export function formatDateSpan(
  { firstDate, lastDate }: { firstDate: string; lastDate: string },
  today: string,
  t: TFunction,
): string {
  const last = formatDate(lastDate, today, t);
  if (firstDate === lastDate) {
    return last;
  }
  return dayjs.utc(firstDate).isSame(dayjs.utc(lastDate), 'month')
    ? t('time.dayRange', { first: formatSiteTime(firstDate, 'D'), last })
    : t('time.dateSpan', { first: formatDate(firstDate, today, t), last });
}

/** `day` 0 is Sunday. */
export function formatWeekday(day: number, width: keyof typeof WEEKDAY_FORMATS = 'short'): string {
  return dayjs.utc(0).day(day).format(WEEKDAY_FORMATS[width]);
}

/** Returns the day of the week of an ISO 8601 `date`; 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns "Today", "Yesterday" or "Monday, 6 Feb" for an ISO 8601 `date`. */
export function formatRelativeDay(date: string, today: string, t: TFunction): string {
  if (date === today) {
    return t('time.today');
  }
  if (date === addDays(today, -1)) {
    return t('time.yesterday');
  }
  const weekday = formatWeekday(getWeekday(date), 'long');
  return t('time.weekdayAndDate', { weekday, date: formatDate(date, today, t) });
}

/** Returns "19:00", "Mon 19:00" or "6 Feb 19:00", by the distance of `timestamp` from `today`. */
export function formatUpcomingTime(timestamp: string, today: string, t: TFunction): string {
  const date = formatSiteTime(timestamp, 'YYYY-MM-DD');
  const time = formatSiteTime(timestamp);
  if (date === today) {
    return time;
  }
  const isThisWeek = date > today && date <= addDays(today, MAX_WEEKDAY_DISTANCE);
  const day = isThisWeek ? formatWeekday(getWeekday(date)) : formatDate(date, today, t);
  return t('time.dayAndTime', { day, time });
}

/** Returns the site's ISO 8601 date at `now` (epoch milliseconds). */
export function getSiteDate(utcOffsetMinutes: number, now: number): string {
  return dayjs.utc(now + utcOffsetMinutes * MINUTE_MS).format(DATE_FORMAT);
}

/** Returns the minutes since the site's midnight at `now` (epoch milliseconds). */
export function getSiteMinute(utcOffsetMinutes: number, now: number): number {
  return Math.floor(((now + utcOffsetMinutes * MINUTE_MS) % DAY_MS) / MINUTE_MS);
}

function formatDuration(durationMs: number, t: TFunction): string {
  if (durationMs < MINUTE_MS) {
    return t('time.seconds', { seconds: Math.max(0, Math.floor(durationMs / SECOND_MS)) });
  }
  if (durationMs >= DAY_MS) {
    return t('time.days', { count: Math.floor(durationMs / DAY_MS) });
  }
  return formatMinutes(Math.floor(durationMs / MINUTE_MS), t);
}

/** Returns "0 min", "2 h" or "24 h 30 min". */
export function formatMinutes(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('time.minutes', { minutes });
  }
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
}

/** Formats the duration from `timestamp` to `now` (epoch milliseconds), rounded down. */
export function formatElapsedTime(timestamp: string, now: number, t: TFunction): string {
  return formatDuration(now - Date.parse(timestamp), t);
}

/** Formats the duration from `now` (epoch milliseconds) to `timestamp`, rounded to its unit. */
export function formatRemainingTime(timestamp: string, now: number, t: TFunction): string {
  const remainingMs = Date.parse(timestamp) - now;
  const unitMs = remainingMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  return formatDuration(Math.round(remainingMs / unitMs) * unitMs, t);
}

const tickListeners = new Set<() => void>();
let tickInterval: ReturnType<typeof setInterval> | undefined;
let lastTickTime: number | undefined;

function emitTick(): void {
  lastTickTime = Date.now();
  tickListeners.forEach((listener) => listener());
}

function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickInterval = setInterval(emitTick, SECOND_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickInterval);
      lastTickTime = undefined;
    }
  };
}

/**
 * Returns the primitive that `select` derives from the current time in epoch milliseconds, and
 * re-renders only when it changes. All callers share one 1-second interval.
 */
export function useNowSelector<Value extends string | number>(
  select: (now: number) => Value,
): Value {
  const [mountTime] = useState(Date.now);
  return useSyncExternalStore(subscribeToTicks, () => select(lastTickTime ?? mountTime));
}

/** Returns the current time in epoch milliseconds, and re-renders every second. */
export function useNow(): number {
  return useNowSelector((now) => now);
}

/** Returns the site's ISO 8601 date, and re-renders at the site's midnight. */
export function useSiteToday(utcOffsetMinutes: number): string {
  return useNowSelector((now) => getSiteDate(utcOffsetMinutes, now));
}
