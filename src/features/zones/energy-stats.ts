import type { TFunction } from 'i18next';

import type { EnergyReport } from '@/api/generated';
import type { Stat } from '@/components/ui';
import { formatMeasurementDay } from '@/features/energy-policy/measurement';
import type { NumberFormatters } from '@/lib/number-format';

export function buildTodayStat(
  kwh: number | null,
  { formatKwh }: NumberFormatters,
  t: TFunction,
): Stat {
  return {
    label: t('zones.summary.today'),
    value:
      kwh === null ? t('zones.summary.unknown') : t('zones.summary.kwh', { kwh: formatKwh(kwh) }),
  };
}

/** `report` is undefined until it has loaded. */
export function buildSavingsStat(
  report: EnergyReport | undefined,
  { formatPercent }: NumberFormatters,
  t: TFunction,
): Stat {
  if (report?.baseline.isMeasuring) {
    return { label: t('zones.summary.measuring'), value: formatMeasurementDay(report.baseline, t) };
  }
  if (report?.baseline.kwhPerDay === null) {
    return { label: t('zones.summary.noBaseline'), value: t('zones.summary.unknown') };
  }
  const percent = report?.savingsPercent ?? null;
  if (percent === null) {
    return { label: t('zones.summary.saved'), value: t('zones.summary.unknown') };
  }
  const value = formatPercent(Math.abs(percent));
  return percent < 0
    ? { label: t('zones.summary.overBaseline'), value, color: 'warning' }
    : { label: t('zones.summary.saved'), value, color: 'success' };
}
