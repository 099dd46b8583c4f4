import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AxisLabel } from './axis-label';
import { ChartReadout } from './chart-readout';
import type { ChartReading, PlotState } from './types';
import { useChartSelection } from './use-chart-selection';

const PLOT_HEIGHT = 148;

type XAxisLabelsProps = { labels: readonly (string | null)[]; selectedIndex: number | null };

function XAxisLabels({ labels, selectedIndex }: XAxisLabelsProps) {
  return (
    <View aria-hidden className="flex-row">
      {labels.map((label, index) => (
        <View key={index} className="flex-1 items-center">
          {label !== null && (
            <View className="w-12 items-center">
              <AxisLabel isSelected={index === selectedIndex}>{label}</AxisLabel>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

type ChartFrameProps = {
  label: string;
  readings: readonly ChartReading[];
  /** One for each of `readings`; null omits the label. */
  axisLabels: readonly (string | null)[];
  /** Evenly spaced and ascending. */
  ticks: readonly number[];
  formatTick: (value: number) => string;
  legend: ReactNode;
  renderPlot: (state: PlotState) => ReactNode;
  testID: string;
};

/** The axis labels, tooltip and selection gestures around a Cartesian plot. */
export function ChartFrame(props: ChartFrameProps) {
  const { label, readings, axisLabels, ticks, formatTick, legend, renderPlot, testID } = props;
  const { gesture, plotProps, readoutProps, selectedIndex, width } = useChartSelection({
    label,
    readings,
    height: PLOT_HEIGHT,
    testID,
  });

  return (
    <View>
      <ChartReadout {...readoutProps}>{legend}</ChartReadout>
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
                {width > 0 && renderPlot({ selectedIndex, width, height: PLOT_HEIGHT })}
              </View>
            </View>
          </GestureDetector>
          <XAxisLabels labels={axisLabels} selectedIndex={selectedIndex} />
        </View>
      </View>
    </View>
  );
}
