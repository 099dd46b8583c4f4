import { getSingleDate, type GrantTerms } from '@/features/grants/grant-terms';
import { getSiteDate, getSiteMinute, getWeekday } from '@/lib/time';
import {
  ALWAYS_WINDOW,
  formatClockTime,
  isAlways,
  MIDNIGHT,
  MONDAY_TO_FRIDAY,
  OFFICE_HOURS,
  WEEK_DAYS,
} from '@/lib/time-window';

export const PRESETS = ['always', 'weekdays', 'singleDay', 'custom'] as const;

export type Preset = (typeof PRESETS)[number];

export const UNLIMITED_TERMS: GrantTerms = {
  ...ALWAYS_WINDOW,
  validFrom: null,
  validUntil: null,
  validOnClosedDays: true,
};

export function findPreset(terms: GrantTerms): Preset {
  if (getSingleDate(terms) !== null) {
    return 'singleDay';
  }
  if (isAlways(terms)) {
    return 'always';
  }
  return isMondayToFriday(terms.days) ? 'weekdays' : 'custom';
}

/** `days` must be sorted. */
export function isMondayToFriday(days: readonly number[]): boolean {
  return days.join() === MONDAY_TO_FRIDAY.join();
}

export function limitToDate(terms: GrantTerms, date: string): GrantTerms {
  return { ...terms, days: [getWeekday(date)], validFrom: date, validUntil: date };
}

/** Returns single-day `terms` without the limits that would keep `nextPreset` to that day. */
export function removeSingleDayLimit(terms: GrantTerms, nextPreset: Preset): GrantTerms {
  // Custom keeps the dates, and a later `validUntil` must then add every day up to it.
  return nextPreset === 'custom'
    ? { ...terms, days: WEEK_DAYS }
    : { ...terms, validFrom: null, validUntil: null };
}

/** Returns `terms` with the values that `preset` sets. `now` is in epoch milliseconds. */
export function applyPreset(
  preset: Preset,
  terms: GrantTerms,
  utcOffsetMinutes: number,
  now: number,
): GrantTerms {
  switch (preset) {
    case 'always':
      return { ...terms, ...ALWAYS_WINDOW };
    case 'weekdays':
      return { ...terms, ...OFFICE_HOURS, days: MONDAY_TO_FRIDAY };
    case 'custom':
      return isAlways(terms) ? { ...terms, ...OFFICE_HOURS } : terms;
    case 'singleDay':
      return {
        ...limitToDate(terms, getSiteDate(utcOffsetMinutes, now)),
        from: formatClockTime(getSiteMinute(utcOffsetMinutes, now)),
        to: MIDNIGHT,
        endsNextDay: true,
      };
  }
}
