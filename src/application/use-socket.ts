import { matchQuery, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listSitesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { OpenSocket } from '@/api/socket';
import { applyLiveEvent } from '@/application/live-events';
import { expireSession } from '@/features/auth/session-store';
import { useConnectionStore } from '@/lib/connection';

/** Invalidation alone would reuse a first fetch that started before the socket connected. */
async function refetchAllQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  // The site list goes first, because a changed role removes the queries that it forbids.
  const siteListFilters = { queryKey: listSitesQueryKey(), type: 'active' } as const;
  await queryClient.refetchQueries(siteListFilters);
  await queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => !matchQuery(siteListFilters, query),
  });
}

/**
 * Keeps a socket open while `token` is not null, applies its events to the query cache, and
 * returns whether it is connected.
 */
export function useSocket(openSocket: OpenSocket, token: string | null): boolean {
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (token === null) {
      return undefined;
    }
    const closeSocket = openSocket(token, {
      onConnect: () => {
        setIsConnected(true);
        useConnectionStore.setState({ hasSocketFailed: false });
        void refetchAllQueries(queryClient);
      },
      onFailure: () => {
        setIsConnected(false);
        useConnectionStore.setState({ hasSocketFailed: true });
      },
      onTokenRejected: expireSession,
      onEvent: (name, event) => applyLiveEvent(queryClient, name, event),
    });
    return () => {
      closeSocket();
      setIsConnected(false);
    };
  }, [openSocket, token, queryClient]);

  return isConnected;
}
