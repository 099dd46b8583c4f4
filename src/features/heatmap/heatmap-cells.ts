import type { TFunction } from 'i18next';

import type { OccupancyHeatmap } from '@/api/generated';
import type { ChartReading } from '@/components/charts';
import type { NumberFormatters } from '@/lib/number-format';
import { formatWeekday, MINUTES_PER_HOUR } from '@/lib/time';
import { formatClockTime, WEEK_DAYS } from '@/lib/time-window';

const MIN_OCCUPIED_OPACITY = 0.15;

/** `weekday` 0 is Sunday. `share` is the occupied fraction of the hour, or null without data. */
export type HeatmapCell = { weekday: number; hour: number; share: number | null };

/** Returns the cells in row-major order, Monday first. */
export function listCells({ shares }: OccupancyHeatmap): HeatmapCell[] {
  return WEEK_DAYS.flatMap((weekday) =>
    (shares[weekday] ?? []).map((share, hour) => ({ weekday, hour, share })),
  );
}

export function hasData(cells: HeatmapCell[]): boolean {
  return cells.some(({ share }) => share !== null);
}

/** Returns the first cell that has the largest share, or undefined if no share exceeds 0. */
export function findPeakCell(cells: HeatmapCell[]): HeatmapCell | undefined {
  const peakShare = Math.max(...cells.map(({ share }) => share ?? 0));
  return peakShare > 0 ? cells.find(({ share }) => share === peakShare) : undefined;
}

/** Returns the share that gets the full colour: the peak share, rounded up to a tenth. */
export function getScaleMaximum(cells: HeatmapCell[]): number {
  return Math.ceil((findPeakCell(cells)?.share ?? 1) * 10) / 10;
}

/** Any `share` above 0 gets at least MIN_OCCUPIED_OPACITY, so that it differs from an empty hour. */
export function getShareOpacity(share: number, scaleMaximum: number): number {
  return share === 0
    ? 0
    : MIN_OCCUPIED_OPACITY + (1 - MIN_OCCUPIED_OPACITY) * (share / scaleMaximum);
}

function formatHour(hour: number): string {
  return formatClockTime(hour * MINUTES_PER_HOUR);
}

export function describeCell(
  { weekday, hour, share }: HeatmapCell,
  { formatPercent }: NumberFormatters,
  t: TFunction,
): ChartReading {
  return {
    title: t('heatmap.cellTitle', {
      weekday: formatWeekday(weekday),
      from: formatHour(hour),
      to: formatHour(hour + 1),
    }),
    valueText:
      share === null
        ? t('common.chart.missing')
        : t('heatmap.occupied', { percent: formatPercent(share * 100) }),
  };
}

/** Summarises the row of `weekday` for screen readers. */
export function describeWeekday(
  cells: HeatmapCell[],
  weekday: number,
  { formatPercent }: NumberFormatters,
  t: TFunction,
): string {
  const rowCells = cells.filter((cell) => cell.weekday === weekday);
  const peak = findPeakCell(rowCells);
  const valueText = peak?.share
    ? t('heatmap.dayPeak', {
        time: formatHour(peak.hour),
        percent: formatPercent(peak.share * 100),
      })
    : t(hasData(rowCells) ? 'heatmap.noMotion' : 'common.chart.missing');
  return t('common.chart.reading', { title: formatWeekday(weekday, 'long'), valueText });
}
