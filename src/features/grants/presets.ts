import type { GrantTerms } from '@/features/grants/grant-terms';
import { getSiteDate, getSiteMinute, getWeekday } from '@/lib/time';
import {
  ALWAYS_WINDOW,
  formatClockTime,
  isAlways,
  MIDNIGHT,
  MONDAY_TO_FRIDAY,
  OFFICE_HOURS,
} from '@/lib/time-window';

export const PRESETS = ['always', 'weekdays', 'today', 'custom'] as const;

export type Preset = (typeof PRESETS)[number];

export const UNLIMITED_TERMS: GrantTerms = {
  ...ALWAYS_WINDOW,
  validFrom: null,
  validUntil: null,
  validOnClosedDays: true,
};

export function findPreset(terms: GrantTerms, today: string): Preset {
  if (terms.validFrom === today && terms.validUntil === today) {
    return 'today';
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
    case 'today': {
      const today = getSiteDate(utcOffsetMinutes, now);
      return {
        ...terms,
        days: [getWeekday(today)],
        from: formatClockTime(getSiteMinute(utcOffsetMinutes, now)),
        to: MIDNIGHT,
        endsNextDay: true,
        validFrom: today,
        validUntil: today,
      };
    }
  }
}
