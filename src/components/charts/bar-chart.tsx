import { getAxisMaximum, getLabelInterval } from './axes';
import { BarLegend } from './bar-legend';
import { BarPlot } from './bar-plot';
import { ChartFrame } from './chart-frame';
import type { ChartBar } from './types';

type BarChartProps = {
  /** Summarises the chart for screen readers, which then step through `bars`. */
  label: string;
  bars: readonly ChartBar[];
  /** The reference value of one bar. */
  baseline?: number | null;
  formatTick: (value: number) => string;
};

export function BarChart({ label, bars, baseline = null, formatTick }: BarChartProps) {
  const axisMaximum = getAxisMaximum([baseline ?? 0, ...bars.map(({ value }) => value ?? 0)]);
  const ticks = [0, axisMaximum / 2, axisMaximum];
  const labelInterval = getLabelInterval(bars.length);

  return (
    <ChartFrame
      label={label}
      readings={bars}
      axisLabels={bars.map((bar, index) => (index % labelInterval === 0 ? bar.axisLabel : null))}
      ticks={ticks}
      formatTick={formatTick}
      legend={<BarLegend bars={bars} baseline={baseline} />}
      renderPlot={(state) => <BarPlot bars={bars} baseline={baseline} ticks={ticks} {...state} />}
      testID="bar-chart"
    />
  );
}
