import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAxisMaximum, getLabelInterval } from './axes';
import { AxisLabel } from './axis-label';
import { BarLegend } from './bar-legend';
import { BarPlot } from './bar-plot';
import { ChartReadout } from './chart-readout';
import type { ChartBar } from './types';
import { useChartSelection } from './use-chart-selection';

const PLOT_HEIGHT = 148;

type BarChartProps = {
  /** Summarises the chart for screen readers, which then step through `bars`. */
  label: string;
  bars: readonly ChartBar[];
  /** The reference value of one bar. */
  baseline?: number | null;
  formatTick: (value: number) => string;
};

type BarLabelsProps = { bars: readonly ChartBar[]; selectedIndex: number | null };

function BarLabels({ bars, selectedIndex }: BarLabelsProps) {
  const labelInterval = getLabelInterval(bars.length);

  return (
    <View aria-hidden className="flex-row">
      {bars.map(({ axisLabel }, index) => (
        <View key={index} className="flex-1 items-center">
          {index % labelInterval === 0 && (
            <View className="w-12 items-center">
              <AxisLabel isSelected={index === selectedIndex}>{axisLabel}</AxisLabel>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

export function BarChart({ label, bars, baseline = null, formatTick }: BarChartProps) {
  const { gesture, plotProps, readoutProps, selectedIndex, width } = useChartSelection({
    label,
    readings: bars,
    height: PLOT_HEIGHT,
    testID: 'bar-chart',
  });
  const axisMaximum = getAxisMaximum([baseline ?? 0, ...bars.map(({ value }) => value ?? 0)]);
  const ticks = [0, axisMaximum / 2, axisMaximum];

  return (
    <View>
      <ChartReadout {...readoutProps}>
        <BarLegend bars={bars} baseline={baseline} />
      </ChartReadout>
      <View className="flex-row gap-2">
        <View
          aria-hidden
          className="flex-col-reverse justify-between"
          style={{ height: PLOT_HEIGHT }}
        >
          {ticks.map((tick) => (
            <AxisLabel key={tick}>{formatTick(tick)}</AxisLabel>
          ))}
        </View>
        <View className="flex-1">
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View {...plotProps}>
              <View pointerEvents="none" className="absolute inset-0">
                {width > 0 && (
                  <BarPlot
                    bars={bars}
                    baseline={baseline}
                    ticks={ticks}
                    selectedIndex={selectedIndex}
                    width={width}
                    height={PLOT_HEIGHT}
                  />
                )}
              </View>
            </View>
          </GestureDetector>
          <BarLabels bars={bars} selectedIndex={selectedIndex} />
        </View>
      </View>
    </View>
  );
}
