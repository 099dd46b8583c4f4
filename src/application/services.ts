import type { QueryClient } from '@tanstack/react-query';

import { configureHttpClient } from '@/api/http-client';
import { createPersistOptions, type PersistOptions } from '@/api/persistence';
import { createQueryClient } from '@/api/query-client';
import { type OpenSocket, openSocket } from '@/api/socket';
import { expireSession, getSessionToken } from '@/features/auth/session-store';

const CACHE_WRITE_INTERVAL_MS = 1000;

export type Services = {
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  openSocket: OpenSocket;
};

export function createServices(apiUrl: string): Services {
  configureHttpClient({ apiUrl, getToken: getSessionToken, onTokenRejected: expireSession });
  return {
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(CACHE_WRITE_INTERVAL_MS),
    openSocket: (token, listeners) => openSocket(apiUrl, token, listeners),
  };
}
