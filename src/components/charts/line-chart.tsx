import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ThemeColor, useThemeColor } from '@/components/ui';

import { getEnclosingTicks } from './axes';
import { ChartFrame } from './chart-frame';
import { LegendItem } from './legend-item';
import { LinePlot } from './line-plot';
import type { ChartPoint } from './types';

type LineChartProps = {
  /** Summarises the chart for screen readers, which then step through `points`. */
  label: string;
  seriesName: string;
  /** At least one point must have a value. */
  points: readonly ChartPoint[];
  color: ThemeColor;
  isZeroBased: boolean;
  formatTick: (value: number) => string;
};

export function LineChart(props: LineChartProps) {
  const { label, seriesName, points, color, isZeroBased, formatTick } = props;
  const { t } = useTranslation();
  const lineColor = useThemeColor(color);
  const values = points.flatMap(({ value }) => value ?? []);
  // Without 0, the axis extends to a whole number, so that small fluctuations do not fill the plot.
  const ticks = getEnclosingTicks([...values, isZeroBased ? 0 : Math.ceil(Math.max(...values))]);

  const legend = (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      <LegendItem label={seriesName}>
        <View className="h-0.75 w-3 rounded-full" style={{ backgroundColor: lineColor }} />
      </LegendItem>
      {values.length < points.length && (
        <LegendItem label={t('common.chart.missing')}>
          <View className="size-2.5 rounded-[3px] border border-fill-strong bg-fill" />
        </LegendItem>
      )}
    </View>
  );

  return (
    <ChartFrame
      label={label}
      readings={points}
      axisLabels={points.map(({ axisLabel }) => axisLabel)}
      ticks={ticks}
      formatTick={formatTick}
      legend={legend}
      renderPlot={(state) => (
        <LinePlot
          points={points}
          minimum={ticks[0]}
          maximum={ticks[2]}
          color={lineColor}
          {...state}
        />
      )}
      testID="line-chart"
    />
  );
}
