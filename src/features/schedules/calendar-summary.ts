import type { TFunction } from 'i18next';

import type { ZoneCalendar } from '@/api/generated';
import { addDays, formatDate, formatSiteTime, formatWeekday, getWeekday } from '@/lib/time';
import { WEEK_DAYS } from '@/lib/time-window';

/** Returns, for example, "Next at 19:00" or "Next Mon 08:00". */
export function formatCalendarSummary(
  { closedDayId, nextBoundaryAt }: ZoneCalendar,
  today: string,
  t: TFunction,
): string {
  if (closedDayId !== null) {
    return t('schedules.shortcut.closed');
  }
  if (nextBoundaryAt === null) {
    return t('schedules.shortcut.none');
  }
  const date = formatSiteTime(nextBoundaryAt, 'YYYY-MM-DD');
  const time = formatSiteTime(nextBoundaryAt);
  if (date === today) {
    return t('schedules.shortcut.nextTime', { time });
  }
  return date < addDays(today, WEEK_DAYS.length)
    ? t('schedules.shortcut.nextWeekday', { day: formatWeekday(getWeekday(date)), time })
    : t('schedules.shortcut.nextDate', { date: formatDate(date, today, t) });
}
