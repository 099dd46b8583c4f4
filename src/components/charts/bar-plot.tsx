import { DashPathEffect, Line } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { CartesianChart } from 'victory-native';

import { useThemeColor } from '@/components/ui';

import { PLOT_PADDING } from './axes';
import { type BarColors, BarMark } from './bar-mark';
import type { ChartBar } from './types';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 32;

type BarPlotProps = {
  bars: readonly ChartBar[];
  baseline: number | null;
  ticks: number[];
  selectedIndex: number | null;
  width: number;
  height: number;
};

export function BarPlot({ bars, baseline, ticks, selectedIndex, width, height }: BarPlotProps) {
  const gridColor = useThemeColor('divider');
  const cursorColor = useThemeColor('foreground');
  const colors: BarColors = {
    bar: useThemeColor('chart-lime'),
    excess: useThemeColor('chart-amber'),
    track: useThemeColor('fill'),
    outline: useThemeColor('muted'),
    hatch: useThemeColor('success-surface'),
  };
  const data = useMemo(() => bars.map(({ value }, index) => ({ index, value })), [bars]);
  const axisMaximum = Math.max(...ticks);
  const barWidth = Math.min((width / bars.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['value']}
      explicitSize={{ width, height }}
      padding={PLOT_PADDING}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0, axisMaximum] }}
      yAxis={[{ tickValues: ticks, labelOffset: 0, lineColor: gridColor, lineWidth: 1 }]}
      renderOutside={({ xScale, yScale }) => (
        <>
          {baseline !== null && (
            <Line
              p1={{ x: 0, y: yScale(baseline) }}
              p2={{ x: width, y: yScale(baseline) }}
              color={colors.outline}
              strokeWidth={1.5}
            >
              <DashPathEffect intervals={[4, 4]} />
            </Line>
          )}
          {selectedIndex !== null && (
            <Line
              p1={{ x: xScale(selectedIndex), y: 0 }}
              p2={{ x: xScale(selectedIndex), y: yScale(bars[selectedIndex]?.value ?? 0) }}
              color={cursorColor}
              strokeWidth={1.5}
            />
          )}
        </>
      )}
    >
      {({ xScale, yScale }) =>
        bars.map((bar, index) => (
          <BarMark
            key={index}
            bar={bar}
            baseline={baseline}
            axisMaximum={axisMaximum}
            centerX={xScale(index)}
            width={barWidth}
            yScale={yScale}
            colors={colors}
          />
        ))
      }
    </CartesianChart>
  );
}
