import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { clearCache } from '@/api/persistence';
import { setSessionToken, useSessionStore } from '@/features/auth/session-store';
import { useAdapters } from '@/platform';

/**
 * Renders `children` once the token and the query cache are restored, and deletes both whenever
 * there is no session.
 */
export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStorage } = useAdapters();
  const { showBoundary } = useErrorBoundary();
  const queryClient = useQueryClient();
  const isCacheRestoring = useIsRestoring();
  const { isRestored, token } = useSessionStore();
  const isReady = isRestored && !isCacheRestoring;

  useEffect(() => {
    tokenStorage.getToken().then(setSessionToken, showBoundary);
  }, [tokenStorage, showBoundary]);

  useEffect(() => {
    if (isReady && token === null) {
      clearCache(queryClient);
      tokenStorage.deleteToken().catch(showBoundary);
    }
  }, [isReady, token, queryClient, tokenStorage, showBoundary]);

  return isReady ? children : null;
}
