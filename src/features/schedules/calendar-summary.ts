import type { TFunction } from 'i18next';

import type { ZoneCalendar } from '@/api/generated';
import { formatUpcomingTime } from '@/lib/time';

/** Returns, for example, "Next at 19:00" or "Mon 08:00". */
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
  const time = formatUpcomingTime(nextBoundaryAt, today, t);
  return nextBoundaryAt.startsWith(today) ? t('schedules.shortcut.nextTime', { time }) : time;
}
