import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isMissing, isOverBaseline } from './bar-states';
import { LegendItem } from './legend-item';
import type { ChartBar } from './types';

type BarLegendProps = { bars: readonly ChartBar[]; baseline: number | null };

/** Lists only the marks that occur in `bars`. */
export function BarLegend({ bars, baseline }: BarLegendProps) {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="flex-row flex-wrap justify-end gap-x-3 gap-y-0.5">
      {baseline !== null && (
        <LegendItem label={t('common.chart.baseline')}>
          <View className="flex-row gap-0.5">
            <View className="h-[1.5px] w-1 bg-muted" />
            <View className="h-[1.5px] w-1 bg-muted" />
            <View className="h-[1.5px] w-1 bg-muted" />
          </View>
        </LegendItem>
      )}
      {bars.some((bar) => isOverBaseline(bar, baseline)) && (
        <LegendItem label={t('common.chart.overBaseline')}>
          <View className="size-2.5 rounded-t-[4px] bg-chart-amber" />
        </LegendItem>
      )}
      {bars.some((bar) => bar.isPartial && bar.value !== null) && (
        <LegendItem label={t('common.chart.partial')}>
          <View className="size-2.5 items-center justify-center gap-1 overflow-hidden rounded-[3px] bg-chart-lime">
            <View className="h-[1.5px] w-5 -rotate-45 bg-card" />
            <View className="h-[1.5px] w-5 -rotate-45 bg-card" />
          </View>
        </LegendItem>
      )}
      {bars.some(isMissing) && (
        <LegendItem label={t('common.chart.missing')}>
          <View className="size-2.5 rounded-[3px] border border-dotted border-muted" />
        </LegendItem>
      )}
    </View>
  );
}
