import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';

type PaginatedQuery = UseInfiniteQueryResult<unknown, unknown>;

function loadNextPage(query: PaginatedQuery): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}

// The button covers an `onEndReached` call that was ignored during a refetch.
function NextPageFooter({ query }: { query: PaginatedQuery }) {
  const { t } = useTranslation();
  const onPress = () => loadNextPage(query);

  return (
    <View className="pt-3">
      {query.isFetchNextPageError && !query.isFetching ? (
        <Banner
          message={t('common.nextPageFailed')}
          action={{ label: t('common.retry'), onPress }}
        />
      ) : (
        <Button
          variant="ghost"
          label={t('common.showMore')}
          isLoading={query.isFetching}
          onPress={onPress}
        />
      )}
    </View>
  );
}

/** Returns the list props that load the next page of `query` and show its progress or failure. */
export function getPaginationProps(query: PaginatedQuery) {
  return {
    onEndReached: () => loadNextPage(query),
    onEndReachedThreshold: 1.5,
    ListFooterComponent: query.hasNextPage ? <NextPageFooter query={query} /> : null,
  };
}
