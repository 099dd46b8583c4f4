import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { accountStorage } from '@/lib/storage';

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function dropLaterPages(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: dropLaterPages(query.state.data),
      status: 'success',
      // An axios error holds its request's Authorization header, which must not reach the storage.
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** During a session, persists every query with data and an infinite `gcTime`, and no mutation. */
export function createPersistOptions(
  writeIntervalMs: number,
  hasSession: () => boolean,
): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      key: 'query-cache',
      throttleTime: writeIntervalMs,
      serialize: serializeClient,
      storage: {
        getItem: (key) => accountStorage.getString(key),
        setItem: (key, value) => accountStorage.set(key, value),
        removeItem: (key) => void accountStorage.remove(key),
      },
    }),
    maxAge: Infinity,
    // Another version of the app may have cached other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default predicate drops a query whose last refetch failed.
      shouldDehydrateQuery: (query) =>
        hasSession() && query.state.data !== undefined && query.gcTime === Infinity,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Empties the query cache and the account's storage, which holds its persisted copy. */
export function clearCache(queryClient: QueryClient): void {
  queryClient.clear();
  accountStorage.clearAll();
}
