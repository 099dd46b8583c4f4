import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { GetEnergyData } from '@/api/generated';
import { getEnergyOptions } from '@/api/generated/@tanstack/react-query.gen';
import { getPeriodOptions } from '@/api/period-options';

type QueryParams = NonNullable<GetEnergyData['query']>;
export type EnergyPeriod = NonNullable<QueryParams['period']>;
export type EnergyQuery = QueryParams & { period: EnergyPeriod };

/**
 * Without `query.date`, returns the current period, which is the only one polled and persisted.
 * No socket event reports energy, so the query also refetches whenever its screen gains focus.
 */
export function useEnergy(siteId: string, query: EnergyQuery) {
  return useQuery({
    ...getEnergyOptions({ path: { siteId }, query }),
    ...getPeriodOptions(query.date),
    placeholderData: keepPreviousData,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
