import type { TFunction } from 'i18next';

import { addDays, formatDate, getSiteDate, getSiteMinute, getWeekday } from '@/lib/time';
import {
  formatTimeRange,
  formatTimeWindow,
  isAlways,
  parseClockTime,
  type TimeWindow,
  WEEK_DAYS,
} from '@/lib/time-window';

export type GrantHolder = { membershipId: string } | { groupId: string };

/** `validFrom` and `validUntil` are the first and last site dates on which the window starts. */
export type GrantTerms = TimeWindow & {
  validFrom: string | null;
  validUntil: string | null;
  validOnClosedDays: boolean;
};

export function pickGrantTerms(source: GrantTerms): GrantTerms {
  const { days, from, to, endsNextDay, validFrom, validUntil, validOnClosedDays } = source;
  return { days, from, to, endsNextDay, validFrom, validUntil, validOnClosedDays };
}

/** Returns the date of a grant that is valid on one date only, or else null. */
export function getSingleDate({ validFrom, validUntil }: GrantTerms): string | null {
  return validFrom === validUntil ? validFrom : null;
}

/** Returns the date on which the last window ends, or null if the grant never expires. */
function getExpiryDate({ days, endsNextDay, validUntil }: GrantTerms): string | null {
  if (validUntil === null) {
    return null;
  }
  const lastWeek = WEEK_DAYS.map((_day, index) => addDays(validUntil, -index));
  const lastStartDate = lastWeek.find((date) => days.includes(getWeekday(date))) ?? validUntil;
  return endsNextDay ? addDays(lastStartDate, 1) : lastStartDate;
}

/** `now` is in epoch milliseconds. */
export function getGrantStatus(
  terms: GrantTerms,
  utcOffsetMinutes: number,
  now: number,
): 'upcoming' | 'valid' | 'expired' {
  const today = getSiteDate(utcOffsetMinutes, now);
  if (terms.validFrom !== null && today < terms.validFrom) {
    return 'upcoming';
  }
  const expiryDate = getExpiryDate(terms);
  if (expiryDate === today) {
    return getSiteMinute(utcOffsetMinutes, now) < parseClockTime(terms.to) ? 'valid' : 'expired';
  }
  return expiryDate !== null && expiryDate < today ? 'expired' : 'valid';
}

function formatValidity(
  { validFrom, validUntil }: GrantTerms,
  today: string,
  t: TFunction,
): string | null {
  const from = validFrom && formatDate(validFrom, today, t);
  const until = validUntil && formatDate(validUntil, today, t);
  if (validFrom !== null && validFrom > today) {
    return until
      ? t('grants.validity.range', { from, until })
      : t('grants.validity.from', { from });
  }
  return until && t('grants.validity.until', { until });
}

function formatSingleDay(terms: GrantTerms, date: string, today: string, t: TFunction): string[] {
  const isAllDay = isAlways({ ...terms, days: WEEK_DAYS });
  return [
    date === today
      ? t('grants.validity.today')
      : t('grants.validity.singleDay', { date: formatDate(date, today, t) }),
    isAllDay ? t('time.allDay') : formatTimeRange(terms, t),
  ];
}

/** Returns, for example, "Sat 09:00 – 12:00 · until 31 Jan" or "Today only · 13:00 – 17:00". */
export function formatGrantTerms(terms: GrantTerms, today: string, t: TFunction): string {
  const singleDate = getSingleDate(terms);
  const periodParts = singleDate
    ? formatSingleDay(terms, singleDate, today, t)
    : [formatTimeWindow(terms, t), formatValidity(terms, today, t)];
  const closedDaysText = terms.validOnClosedDays ? null : t('grants.validity.notOnClosedDays');
  return [...periodParts, closedDaysText].filter(Boolean).join(' · ');
}
