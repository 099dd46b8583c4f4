import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AxisLabel, ChartReadout, useChartSelection } from '@/components/charts';
import { Text } from '@/components/ui';
import { useNumberFormatters } from '@/lib/number-format';
import { formatWeekday } from '@/lib/time';
import { HOUR_AXIS_LABELS, WEEK_DAYS } from '@/lib/time-window';

import { describeCell, describeWeekday, findPeakCell, type HeatmapCell } from '../heatmap-cells';
import { HeatmapCanvas } from './heatmap-canvas';
import { HeatmapLegend } from './heatmap-legend';
import type { HeatmapPeriod } from '../hooks/use-occupancy-heatmap';

const ROW_HEIGHT = 18;
const PLOT_HEIGHT = ROW_HEIGHT * WEEK_DAYS.length;

export function HeatmapChart({ cells, period }: { cells: HeatmapCell[]; period: HeatmapPeriod }) {
  const { t } = useTranslation();
  const formatters = useNumberFormatters();
  const readings = useMemo(
    () => cells.map((cell) => describeCell(cell, formatters, t)),
    [cells, formatters, t],
  );
  const { gesture, plotProps, readoutProps, selectedIndex, width } = useChartSelection({
    label: t('heatmap.chartLabel'),
    readings,
    rowCount: WEEK_DAYS.length,
    height: PLOT_HEIGHT,
    testID: 'heatmap',
  });
  const selectedCell = selectedIndex === null ? undefined : cells[selectedIndex];
  const peakCell = findPeakCell(cells);

  return (
    <View>
      <ChartReadout {...readoutProps}>
        <Text variant="caption" color="muted">
          {peakCell
            ? t(`heatmap.peak.${period}`, { time: describeCell(peakCell, formatters, t).title })
            : t('heatmap.noMotion')}
        </Text>
      </ChartReadout>
      <View className="flex-row gap-2 pt-1">
        <View>
          {WEEK_DAYS.map((weekday) => (
            <View
              key={weekday}
              accessible
              aria-label={describeWeekday(cells, weekday, formatters, t)}
              className="justify-center"
              style={{ height: ROW_HEIGHT }}
            >
              <AxisLabel isSelected={weekday === selectedCell?.weekday}>
                {formatWeekday(weekday)}
              </AxisLabel>
            </View>
          ))}
        </View>
        <View className="flex-1 gap-1">
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View {...plotProps}>
              {width > 0 && (
                <HeatmapCanvas
                  cells={cells}
                  selectedCell={selectedCell}
                  width={width}
                  height={PLOT_HEIGHT}
                />
              )}
            </View>
          </GestureDetector>
          <View aria-hidden className="flex-row justify-between">
            {HOUR_AXIS_LABELS.map((label) => (
              <AxisLabel key={label}>{label}</AxisLabel>
            ))}
          </View>
        </View>
      </View>
      <HeatmapLegend cells={cells} />
    </View>
  );
}
