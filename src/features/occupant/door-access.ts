import type { TFunction } from 'i18next';

import type { Door, DoorAccess } from '@/api/generated';
import { addDays, formatDate, formatSiteTime, formatWeekday, getWeekday } from '@/lib/time';

const DAYS_PER_WEEK = 7;

/** Formats `timestamp` as a time, preceded by its weekday or date unless it is on `today`. */
function formatUpcomingTime(timestamp: string, today: string, t: TFunction): string {
  const date = formatSiteTime(timestamp, 'YYYY-MM-DD');
  const time = formatSiteTime(timestamp);
  if (date === today) {
    return time;
  }
  const day =
    date < addDays(today, DAYS_PER_WEEK)
      ? formatWeekday(getWeekday(date), 'short')
      : formatDate(date, today, t);
  return t('occupant.access.dayAndTime', { day, time });
}

function describeNextWindow(start: string, end: string, today: string, t: TFunction): string {
  const nextDate = addDays(formatSiteTime(start, 'YYYY-MM-DD'), 1);
  const isShorterThanDay =
    formatSiteTime(end, 'YYYY-MM-DD HH:mm') < `${nextDate} ${formatSiteTime(start)}`;
  const from = formatUpcomingTime(start, today, t);
  return isShorterThanDay
    ? t('occupant.access.next', { from, to: formatSiteTime(end) })
    : t('occupant.access.from', { from });
}

/** Returns until when a door can be opened, or else when it next can. `today` is the site's date. */
export function describeDoorAccess(access: DoorAccess, today: string, t: TFunction): string {
  const { isAllowed, until, nextStart, nextEnd } = access;
  if (isAllowed) {
    return until
      ? t('occupant.access.until', { time: formatUpcomingTime(until, today, t) })
      : t('occupant.access.always');
  }
  return nextStart && nextEnd
    ? describeNextWindow(nextStart, nextEnd, today, t)
    : t('occupant.access.ended');
}

/** Returns the door that can be opened now, if there is exactly one. */
export function findOnlyAllowedDoor(doors: Door[]): Door | undefined {
  const allowedDoors = doors.filter(({ access }) => access.isAllowed);
  return allowedDoors.length === 1 ? allowedDoors[0] : undefined;
}

/** Returns when access to any of `doors` next starts or ends, in epoch milliseconds, or Infinity. */
export function getNextAccessChangeTime(doors: Door[]): number {
  const timestamps = doors.flatMap(({ access }) => access.until ?? access.nextStart ?? []);
  return Math.min(...timestamps.map(Date.parse));
}
