import type { TFunction } from 'i18next';

import type { EnergyReport } from '@/api/generated';
import type { EnergyPeriod } from '@/features/energy/hooks/use-energy';
import { addDays, formatDateSpan, formatRelativeDay, formatSiteTime } from '@/lib/time';

const DAYS_PER_WEEK = 7;

/** Returns whether the period that starts on `firstDate` has not ended by `today`. */
export function isCurrentPeriod(period: EnergyPeriod, firstDate: string, today: string): boolean {
  switch (period) {
    case 'day':
      return firstDate >= today;
    case 'week':
      return addDays(firstDate, DAYS_PER_WEEK) > today;
    case 'month':
      return firstDate >= formatSiteTime(today, 'YYYY-MM-01');
  }
}

export function formatPeriod(
  period: EnergyPeriod,
  report: EnergyReport,
  today: string,
  t: TFunction,
): string {
  switch (period) {
    case 'day':
      return formatRelativeDay(report.firstDate, today, t);
    case 'week':
      return formatDateSpan(report, today, t);
    case 'month':
      return formatSiteTime(report.firstDate, t('energy.monthFormat'));
  }
}
