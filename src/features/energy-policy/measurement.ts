import type { TFunction } from 'i18next';

import type { EnergyBaseline, EnergyReport, Zone } from '@/api/generated';

export type MeasurementStatus = 'idle' | 'paused' | 'running' | 'complete';

export function hasMainMeter({ meters }: EnergyReport): boolean {
  return meters.some(({ isSubMeter }) => !isSubMeter);
}

/**
 * Uses `zones` rather than `baseline.isMeasuring`, which is only polled, and is false under an
 * entered baseline although the server still records days.
 */
export function getMeasurementStatus(report: EnergyReport, zones: Zone[]): MeasurementStatus {
  const { measuredDayCount, requiredDayCount } = report.baseline;
  if (measuredDayCount >= requiredDayCount) {
    return 'complete';
  }
  if (hasMainMeter(report) && zones.length > 0 && zones.every(({ mode }) => mode === 'manual')) {
    return 'running';
  }
  return measuredDayCount > 0 ? 'paused' : 'idle';
}

/** Formats the day in progress, which follows the measured days: "Day 3 of 7". */
export function formatMeasurementDay(baseline: EnergyBaseline, t: TFunction): string {
  return t('energyPolicy.measurement.currentDay', {
    day: baseline.measuredDayCount + 1,
    total: baseline.requiredDayCount,
  });
}
