import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Banner, Skeleton, SkeletonGroup } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

import { hasData, listCells } from '../heatmap-cells';
import { HeatmapChart } from './heatmap-chart';
import { HeatmapNotice } from './heatmap-notice';
import { type HeatmapQuery, useOccupancyHeatmap } from '../hooks/use-occupancy-heatmap';

type HeatmapContentProps = { siteId: string; query: HeatmapQuery; hasNoSensor: boolean };

export function HeatmapContent({ siteId, query, hasNoSensor }: HeatmapContentProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, isPending, isPlaceholderData, refetch } = useOccupancyHeatmap(siteId, query);

  if (!isOnline && (!data || isPlaceholderData)) {
    return <Banner className="mt-3" message={t('errors.offline.nothingCached')} />;
  }
  if (isPending) {
    return (
      <SkeletonGroup>
        <Skeleton className="mt-3 h-48" />
      </SkeletonGroup>
    );
  }
  if (!data) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <Banner className="mt-3" tone="danger" message={getErrorMessage(error)} action={action} />
    );
  }

  const cells = listCells(data);
  return (
    <View
      aria-busy={isPlaceholderData}
      className={isPlaceholderData ? 'opacity-50' : 'opacity-100'}
    >
      {hasData(cells) ? (
        <HeatmapChart cells={cells} period={query.period} />
      ) : (
        <HeatmapNotice reason={hasNoSensor ? 'noSensor' : 'noData'} />
      )}
    </View>
  );
}
