import type { EnergyReport, MeterUse } from '@/api/generated';
import type { EnergyQuery } from '@/features/energy/hooks/use-energy';

/** A smaller difference, in kWh or percent, is treated as zero. */
const DISPLAY_TOLERANCE = 0.05;
const FILE_NAME_SEPARATORS = /[\s\\/:*?"<>|#%.]+/g;

/** A report with the query that produced it. */
export type ReportProps = { siteId: string; report: EnergyReport; query: EnergyQuery };

/** `kwh`, `percent` and `cost` are absolute values; `outcome` holds their sign. */
export type Savings = {
  outcome: 'saved' | 'exceeded';
  baselineKwh: number;
  comparedKwh: number;
  /** Measured use outside the compared times, or null if there is none. */
  excludedKwh: number | null;
  kwh: number;
  percent: number;
  cost: { amount: number; currency: string } | null;
};

/** Returns null when `report` compares no day with a baseline. */
export function getSavings(report: EnergyReport): Savings | null {
  const { baselineKwh, comparedKwh, savedKwh, savingsPercent, savedAmount, currency } = report;
  if (
    baselineKwh === null ||
    comparedKwh === null ||
    savedKwh === null ||
    savingsPercent === null
  ) {
    return null;
  }
  const excludedKwh = (report.actualKwh ?? 0) - comparedKwh;
  return {
    outcome: savingsPercent <= -DISPLAY_TOLERANCE ? 'exceeded' : 'saved',
    baselineKwh,
    comparedKwh,
    excludedKwh: excludedKwh >= DISPLAY_TOLERANCE ? excludedKwh : null,
    kwh: Math.abs(savedKwh),
    percent: Math.abs(savingsPercent),
    cost: savedAmount !== null && currency ? { amount: Math.abs(savedAmount), currency } : null,
  };
}

/** Returns today's part of `report.baselineKwh`, or null if every compared day counts in full. */
export function getScaledTodayBaseline(report: EnergyReport): number | null {
  const kwhPerDay = report.baseline.kwhPerDay ?? 0;
  const remainingKwh = kwhPerDay * report.comparedDayCount - (report.baselineKwh ?? 0);
  return remainingKwh >= DISPLAY_TOLERANCE ? kwhPerDay - remainingKwh : null;
}

export function findMeter(report: EnergyReport, meterId: string | undefined): MeterUse | undefined {
  return report.meters.find((meter) => meter.id === meterId);
}

export function buildExportFileName(report: EnergyReport, meterId: string | undefined): string {
  const meterWords = findMeter(report, meterId)?.name.toLowerCase().split(FILE_NAME_SEPARATORS);
  const dates = new Set([report.firstDate, report.lastDate]);
  return `${['energy', ...(meterWords ?? []), ...dates].filter(Boolean).join('-')}.csv`;
}
