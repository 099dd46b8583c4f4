import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { listZoneActivityInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/pages';

// The query client's default of one page would truncate the list on every zone change.
const REFETCH_ALL_PAGES = { pages: undefined };

/**
 * Returns a zone's paginated activity. Activity has no socket event, so the loaded pages are
 * refetched when `zoneRevision` changes. They are never persisted, and are dropped on unmount.
 */
export function useZoneActivity(zoneId: string, zoneRevision: number | undefined) {
  const request = { path: { zoneId } };
  const query = useInfiniteQuery({
    ...listZoneActivityInfiniteOptions(request),
    ...REFETCH_ALL_PAGES,
    initialPageParam: request,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    gcTime: 0,
  });
  const { isFetching, refetch } = query;
  const fetchedRevisionRef = useRef(zoneRevision);

  // Waiting for the request in flight coalesces a burst of revisions into one refetch.
  useEffect(() => {
    if (!isFetching && fetchedRevisionRef.current !== zoneRevision) {
      fetchedRevisionRef.current = zoneRevision;
      void refetch();
    }
  }, [isFetching, refetch, zoneRevision]);

  return query;
}
