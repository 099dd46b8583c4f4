import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getOccupancyHeatmapOptions } from '@/api/generated/@tanstack/react-query.gen';
import { getPeriodOptions } from '@/api/period-options';

export type HeatmapPeriod = 'week' | 'month';
export type HeatmapQuery = { period: HeatmapPeriod; date?: string; zoneId?: string };

/** Without `query.date`, returns the current period, which is the only one polled and persisted. */
export function useOccupancyHeatmap(siteId: string, query: HeatmapQuery) {
  return useQuery({
    ...getOccupancyHeatmapOptions({ path: { siteId }, query }),
    ...getPeriodOptions(query.date),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
