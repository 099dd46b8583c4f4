import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AxisLabel, LegendItem } from '@/components/charts';
import { useNumberFormatters } from '@/lib/number-format';

import { getScaleMaximum, getShareOpacity, type HeatmapCell } from '../heatmap-cells';

const SCALE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

export function HeatmapLegend({ cells }: { cells: HeatmapCell[] }) {
  const { t } = useTranslation();
  const { formatPercent } = useNumberFormatters();
  const scaleMaximum = getScaleMaximum(cells);
  const shares = SCALE_FRACTIONS.map((fraction) => fraction * scaleMaximum);

  return (
    <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2 gap-y-1 pt-3">
      <LegendItem
        label={t('heatmap.legendMaximum', { percent: formatPercent(scaleMaximum * 100) })}
      >
        <AxisLabel>{formatPercent(0)}</AxisLabel>
        <View className="flex-row gap-0.5">
          {shares.map((share) => (
            <View key={share} className="size-2.5 overflow-hidden rounded-[3px] bg-fill">
              <View
                className="flex-1 bg-chart-green"
                style={{ opacity: getShareOpacity(share, scaleMaximum) }}
              />
            </View>
          ))}
        </View>
      </LegendItem>
      {cells.some(({ share }) => share === null) && (
        <LegendItem label={t('common.chart.missing')}>
          <View className="size-[3px] rounded-full bg-fill-strong" />
        </LegendItem>
      )}
    </View>
  );
}
