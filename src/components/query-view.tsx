import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { EmptyState, ZoneArtwork } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type QueryViewProps<Data> = {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: {
    data: Data | undefined;
    isPending: boolean;
    error: unknown;
    refetch: () => Promise<unknown>;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even after a failed refetch, or else its loading or failure state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (isOnline && query.isPending) {
    return skeleton;
  }
  return (
    <EmptyState
      artwork={<ZoneArtwork kind="empty" width={220} level={0} />}
      title={isOnline ? t('errors.loadFailed') : t('errors.offline.title')}
      message={isOnline ? getErrorMessage(query.error) : t('errors.offline.nothingCached')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}
