import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isNetworkError } from '@/api/errors';
import { EmptyState, ZoneArtwork } from '@/components/ui';
import { useAnnouncement } from '@/lib/announcements';
import { useIsOnline } from '@/lib/connection';

/** The result of `useQuery`, `useInfiniteQuery` or `combineQueries`. */
type QueryResult<Data> = {
  data: Data | undefined;
  isPending: boolean;
  isFetched: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
};

/**
 * Returns the error of `query`, also during a refetch, which clears it in a query without data.
 * A network error is not retained, because the offline state covers it.
 */
function useRetainedError({ error, isPending, isFetched }: QueryResult<unknown>): unknown {
  const [previousError, setPreviousError] = useState<unknown>(null);
  const isRetained = isPending && isFetched && !isNetworkError(previousError);
  const currentError = error ?? (isRetained ? previousError : null);

  if (currentError !== previousError) {
    setPreviousError(currentError);
  }
  return currentError;
}

function QueryFailure({ error, refetch }: Pick<QueryResult<unknown>, 'error' | 'refetch'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRetrying, setIsRetrying] = useState(false);
  const message = isOnline ? getErrorMessage(error) : t('errors.offline.nothingCached');
  useAnnouncement(message);

  function retryQuery() {
    setIsRetrying(true);
    void refetch().finally(() => setIsRetrying(false));
  }

  return (
    <EmptyState
      artwork={<ZoneArtwork kind="empty" width={220} level={0} />}
      title={isOnline ? t('errors.loadFailed') : t('errors.offline.title')}
      message={message}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: retryQuery,
      }}
    />
  );
}

type QueryViewProps<Data> = {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even after a failed refetch, or else its loading or failure state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  const error = useRetainedError(query);

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (isOnline && query.isPending && !error) {
    return skeleton;
  }
  return <QueryFailure error={error} refetch={query.refetch} />;
}
