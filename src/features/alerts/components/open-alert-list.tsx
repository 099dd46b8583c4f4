import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Alert } from '@/api/generated';
import { getPaginationProps } from '@/components/pagination';
import { AUTOSCROLL_OFFSET, useContentPadding } from '@/components/ui';
import { AlertCard } from '@/features/alerts/components/alert-card';
import { NotificationPrompt } from '@/features/notifications/components/notification-prompt';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

type OpenAlertListProps = {
  query: UseInfiniteQueryResult<Alert[], unknown>;
  /** Follows the last page. */
  footer: ReactElement;
};

export function OpenAlertList({ query, footer }: OpenAlertListProps) {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const paginationProps = getPaginationProps(query);

  return (
    <FlashList
      data={query.data}
      keyExtractor={(alert) => alert.id}
      renderItem={({ item: alert }) => (
        <View className="pt-3">
          <AlertCard
            alert={alert}
            onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
          />
        </View>
      )}
      {...paginationProps}
      ListHeaderComponent={NotificationPrompt}
      ListFooterComponent={
        paginationProps.ListFooterComponent ?? <View className="pt-3">{footer}</View>
      }
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_OFFSET }}
      contentContainerStyle={contentPadding}
      {...refreshProps}
    />
  );
}
