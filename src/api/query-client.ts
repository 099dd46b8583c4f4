import { QueryClient } from '@tanstack/react-query';

import { watchPermissions } from '@/api/cache';
import { isServerError } from '@/api/errors';

const STALE_TIME_MS = 30_000;
/** For the queries that socket events create, one for each entity. */
const ENTITY_GC_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 1;
// By default an infinite query refetches every loaded page in sequence. `pages` is an option of
// `fetchInfiniteQuery` that the hook honours but does not declare, hence the separate object.
const REFETCH_FIRST_PAGE_ONLY = { pages: 1 };

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        ...REFETCH_FIRST_PAGE_ONLY,
        // Every socket connection refetches, which covers reconnecting and the foreground.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove a query from the persisted cache.
        gcTime: Infinity,
        retry: (failureCount, error) => isServerError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // The default network mode queues mutations while offline and sends them on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([{ _id: 'getCommand' }], { gcTime: ENTITY_GC_TIME_MS });
  queryClient.setQueryDefaults([{ _id: 'getAlert' }], { gcTime: ENTITY_GC_TIME_MS });
  watchPermissions(queryClient);
  return queryClient;
}
