import type { ChartBar } from './types';

export function isMissing(bar: ChartBar): boolean {
  return bar.value === null && !bar.isFuture;
}

export function isOverBaseline({ value }: ChartBar, baseline: number | null): boolean {
  return value !== null && baseline !== null && value > baseline;
}
