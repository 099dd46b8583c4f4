import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isNetworkError, isServerError } from '@/api/errors';
import type { OpenSocket } from '@/api/socket';
import { useSocket } from '@/application/use-socket';
import { useSessionStore } from '@/features/auth/session-store';
import { useAnnouncement } from '@/lib/announcements';
import { useConnectionStore, useIsOnline } from '@/lib/connection';
import { useIsForeground } from '@/platform';

const RETRY_INTERVAL_MS = 5000;

// `isInternetReachable` is ignored because the server may be on the local network.
function storeNetworkState({ isConnected }: NetworkState): void {
  useConnectionStore.setState({ hasNetwork: isConnected !== false });
}

function useNetworkMonitor(isForeground: boolean): void {
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    void getNetworkStateAsync().then(storeNetworkState);
    const subscription = addNetworkStateListener(storeNetworkState);
    return () => subscription.remove();
  }, [isForeground]);
}

function isRetryNeeded({ state }: Query): boolean {
  return (
    // After a mutation fails, only a query can detect that the server is reachable again.
    useConnectionStore.getState().hasRequestFailed ||
    isNetworkError(state.fetchFailureReason) ||
    isServerError(state.fetchFailureReason)
  );
}

/** Refetches active queries periodically after a transient failure. */
function useQueryRetries(isEnabled: boolean): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const filters = { type: 'active', fetchStatus: 'idle', predicate: isRetryNeeded } as const;
    const retryTimer = setInterval(() => queryClient.refetchQueries(filters), RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [isEnabled, queryClient]);
}

/** Called when live events stop: until then they kept every valid query current. */
function recordUpdateTime(queryClient: QueryClient): void {
  queryClient.setQueriesData(
    { predicate: ({ state }) => !state.isInvalidated },
    (data: unknown) => data,
  );
}

/** Maintains the socket and the connection store that `useIsOnline` reads. */
export function ConnectionMonitor({ openSocket }: { openSocket: OpenSocket }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canConnect = isForeground && hasNetwork;

  const isSocketConnected = useSocket(openSocket, canConnect ? token : null);
  useNetworkMonitor(isForeground);
  useQueryRetries(canConnect);
  // Not in `OfflineBanner`, which every screen of the stack keeps mounted.
  useAnnouncement(isOnline ? undefined : t('errors.offline.title'));

  const isReceivingEvents = isSocketConnected && isOnline;
  useEffect(
    () => (isReceivingEvents ? () => recordUpdateTime(queryClient) : undefined),
    [isReceivingEvents, queryClient],
  );

  // The system drops a suspended app's connections, which would count as failures on resuming.
  useEffect(() => {
    if (!isForeground) {
      void queryClient.cancelQueries({ type: 'active' });
    }
  }, [isForeground, queryClient]);

  useEffect(() => {
    if (token === null) {
      useConnectionStore.setState({ hasSocketFailed: false });
    }
  }, [token]);

  return null;
}
