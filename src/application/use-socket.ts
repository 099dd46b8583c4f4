import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { OpenSocket } from '@/api/socket';
import { applyLiveEvent } from '@/application/live-events';
import { expireSession } from '@/features/auth/session-store';
import { recordSyncTime, useConnectionStore } from '@/lib/connection';

/** Invalidation alone would reuse a first fetch that started before the socket connected. */
async function refetchAllQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}

/** Keeps a socket open while `token` is not null, and applies its events to the query cache. */
export function useSocket(openSocket: OpenSocket, token: string | null): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (token === null) {
      return undefined;
    }
    return openSocket(token, {
      onConnect: () => {
        useConnectionStore.setState({ hasSocketFailed: false });
        void refetchAllQueries(queryClient);
      },
      onFailure: () => useConnectionStore.setState({ hasSocketFailed: true }),
      onTokenRejected: expireSession,
      onEvent: (name, event) => {
        applyLiveEvent(queryClient, name, event);
        recordSyncTime();
      },
    });
  }, [openSocket, token, queryClient]);
}
