import type { TFunction } from 'i18next';

import type { AccessLogFilters } from '@/api/cache';
import { formatDate } from '@/lib/time';

export type DateRange = Pick<AccessLogFilters, 'firstDate' | 'lastDate'>;

/** Returns undefined for a range without bounds. */
export function formatDateRange(
  { firstDate, lastDate }: DateRange,
  today: string,
  t: TFunction,
): string | undefined {
  const first = firstDate && formatDate(firstDate, today, t);
  const last = lastDate && formatDate(lastDate, today, t);
  if (first && last) {
    return first === last ? first : t('access.filters.range', { first, last });
  }
  if (first) {
    return t('access.filters.from', { first });
  }
  return last && t('access.filters.until', { last });
}
