import type { TFunction } from 'i18next';

import type { AccessEvent } from '@/api/generated';
import { addDays, formatDate, formatWeekday, getWeekday } from '@/lib/time';

export type LogItem =
  | { type: 'day'; key: string; date: string }
  | { type: 'event'; key: string; event: AccessEvent; isFirst: boolean; isLast: boolean };

/** Flattens `events`, newest first, into list items with a header before each day in site time. */
export function buildLogItems(events: AccessEvent[]): LogItem[] {
  return events.flatMap((event, index): LogItem[] => {
    const [date = ''] = event.at.split('T');
    const isFirst = !events[index - 1]?.at.startsWith(date);
    const isLast = !events[index + 1]?.at.startsWith(date);
    const item: LogItem = { type: 'event', key: event.id, event, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: date, date }, item] : [item];
  });
}

export function formatDayTitle(date: string, today: string, t: TFunction): string {
  if (date === today) {
    return t('access.log.today');
  }
  if (date === addDays(today, -1)) {
    return t('access.log.yesterday');
  }
  return t('access.log.day', {
    weekday: formatWeekday(getWeekday(date), 'long'),
    date: formatDate(date, today, t),
  });
}
