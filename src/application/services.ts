import type { QueryClient } from '@tanstack/react-query';

import { configureHttpClient } from '@/api/http-client';
import { createPersistOptions, type PersistOptions } from '@/api/persistence';
import { createQueryClient } from '@/api/query-client';
import { type OpenSocket, openSocket } from '@/api/socket';
import { expireSession, getSessionToken } from '@/features/auth/session-store';

export type Services = {
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  openSocket: OpenSocket;
};

export function createServices(apiUrl: string, { cacheWriteIntervalMs = 1000 } = {}): Services {
  configureHttpClient({ apiUrl, getToken: getSessionToken, onTokenRejected: expireSession });
  return {
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(cacheWriteIntervalMs, () => getSessionToken() !== null),
    openSocket: (token, listeners) => openSocket(apiUrl, token, listeners),
  };
}
