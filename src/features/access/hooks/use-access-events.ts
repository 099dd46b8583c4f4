import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import type { AccessLogFilters } from '@/api/cache';
import {
  listAccessEventsInfiniteOptions,
  listAccessEventsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/pages';

/** Returns the log's first page. Only the whole site's page is persisted, not each person's. */
export function useRecentAccessEvents(siteId: string, userId?: string) {
  return useQuery({
    ...listAccessEventsOptions({ path: { siteId }, query: { userId } }),
    gcTime: userId ? 0 : Infinity,
  });
}

/** Returns the paginated log. Its pages are never persisted, and are dropped on unmount. */
export function useAccessLog(siteId: string, filters: AccessLogFilters) {
  const request = { path: { siteId }, query: filters };
  const recentState = useQueryClient().getQueryState(listAccessEventsOptions(request).queryKey);
  // Live events displace the recent page's last rows, so its cursor would skip them.
  const recentPage = recentState?.data && { ...recentState.data, nextCursor: null };

  return useInfiniteQuery({
    ...listAccessEventsInfiniteOptions(request),
    initialPageParam: request,
    getNextPageParam: (page) => page.nextCursor,
    initialData: recentPage && { pages: [recentPage], pageParams: [request] },
    initialDataUpdatedAt: recentState?.dataUpdatedAt,
    select: flattenPages,
    staleTime: 0,
    gcTime: 0,
  });
}
