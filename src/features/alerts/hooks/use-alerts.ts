import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { type AlertFilters, findCachedAlert } from '@/api/cache';
import type { Alert } from '@/api/generated';
import {
  getAlertOptions,
  listAlertsInfiniteOptions,
  listSitesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/pages';
import { ALERT_KINDS } from '@/features/alerts/alert-kinds';
import { useSite } from '@/features/sites/hooks/use-site';

/** Returns paginated alerts, newest first. A list that is filtered by kind is not persisted. */
export function useAlerts(filters: AlertFilters) {
  const request = { query: filters };

  return useInfiniteQuery({
    ...listAlertsInfiniteOptions(request),
    initialPageParam: request,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    gcTime: filters.kind ? 0 : Infinity,
  });
}

export function useOpenAlertCount(siteId: string): number {
  return useSite(siteId).data?.summary?.openAlertCount ?? 0;
}

/** Starts from a list's copy of the alert, so that it also opens offline. */
export function useAlert(alertId: string) {
  const queryClient = useQueryClient();

  return useQuery({
    ...getAlertOptions({ path: { alertId } }),
    initialData: () => findCachedAlert(queryClient, alertId),
    // The offline banner would otherwise report the mount time as the last update.
    initialDataUpdatedAt: () => queryClient.getQueryState(listSitesQueryKey())?.dataUpdatedAt,
    staleTime: 0,
  });
}

/** Returns the most urgent open alert of `zoneId`, if it has one. */
export function useZoneAlert(siteId: string, zoneId: string): Alert | undefined {
  const { data: alerts = [] } = useAlerts({ siteId, state: 'open' });
  return alerts
    .filter((alert) => alert.zoneId === zoneId)
    .sort((first, second) => ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind))
    .at(0);
}
