import type { UseQueryResult } from '@tanstack/react-query';

/** Returns one result for `<QueryView>` from `queries` and the `data` derived from them. */
export function combineQueries<Data>(queries: readonly UseQueryResult[], data: Data | undefined) {
  return {
    data,
    isPending: queries.some((query) => query.isPending),
    isFetched: queries.some((query) => query.isFetched),
    error: queries.find((query) => query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
