import type { ThemeColor } from '@/components/ui';

export type SeriesKind = 'temp' | 'lux' | 'pir' | 'meter';

type HistorySeries = {
  color: ThemeColor;
  /** Converts an API value to the displayed unit. */
  scale: number;
  fractionDigits: number;
  isZeroBased: boolean;
  aggregate: 'average' | 'total';
};

const DEFAULTS = { scale: 1, fractionDigits: 0, isZeroBased: true, aggregate: 'average' } as const;

export const HISTORY_SERIES: Record<SeriesKind, HistorySeries> = {
  temp: { ...DEFAULTS, color: 'chart-blue', fractionDigits: 1, isZeroBased: false },
  lux: { ...DEFAULTS, color: 'chart-amber' },
  pir: { ...DEFAULTS, color: 'chart-violet', scale: 100 },
  meter: { ...DEFAULTS, color: 'chart-green', fractionDigits: 2, aggregate: 'total' },
};

export function computeStatistics(values: number[]) {
  const total = values.reduce((sum, value) => sum + value, 0);
  return {
    low: Math.min(...values),
    high: Math.max(...values),
    average: total / values.length,
    total,
  };
}
