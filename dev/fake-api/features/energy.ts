import type { EnergyBaseline, EnergyPoint, EnergyReport, MeterUse } from '@/api/generated';

import { TIMESTAMP } from '../entities';
import type { Routes } from '../types';

const DATE = TIMESTAMP.slice(0, 10);

/** The overrides of a report that has no day to compare with a baseline. */
export const NO_SAVINGS: Partial<EnergyReport> = {
  comparedKwh: null,
  comparedDayCount: 0,
  baselineKwh: null,
  savedKwh: null,
  savingsPercent: null,
  savedAmount: null,
};

export function buildEnergyBaseline(overrides: Partial<EnergyBaseline> = {}): EnergyBaseline {
  return {
    kwhPerDay: 100,
    origin: 'entered',
    measuredDayCount: 0,
    requiredDayCount: 7,
    isMeasuring: false,
    ...overrides,
  };
}

export function buildEnergyPoint(overrides: Partial<EnergyPoint> = {}): EnergyPoint {
  return { start: TIMESTAMP, kwh: 60, isPartial: false, baselineKwh: null, ...overrides };
}

export function buildMeterUse(overrides: Partial<MeterUse> = {}): MeterUse {
  return {
    id: 'meter-1',
    name: 'Main meter',
    isSubMeter: false,
    kwh: 60,
    sharePercent: 100,
    ...overrides,
  };
}

export function buildEnergyReport(overrides: Partial<EnergyReport> = {}): EnergyReport {
  return {
    firstDate: DATE,
    lastDate: DATE,
    previousDate: null,
    nextDate: null,
    isSoFar: true,
    actualKwh: 60,
    comparedKwh: 60,
    comparedDayCount: 1,
    baselineKwh: 100,
    savedKwh: 40,
    savingsPercent: 40,
    savedAmount: null,
    currency: null,
    baseline: buildEnergyBaseline(),
    series: [buildEnergyPoint()],
    meters: [buildMeterUse()],
    ...overrides,
  };
}

export const energyRoutes: Routes = {
  getEnergy: {
    method: 'get',
    url: '/sites/{siteId}/energy',
    handleRequest: () =>
      buildEnergyReport({
        ...NO_SAVINGS,
        actualKwh: null,
        baseline: buildEnergyBaseline({ kwhPerDay: null, origin: null }),
        series: [],
        meters: [],
      }),
  },
  exportEnergy: {
    method: 'get',
    url: '/sites/{siteId}/energy/export',
    handleRequest: () => 'Time,Used (kWh)\r\n',
  },
};
