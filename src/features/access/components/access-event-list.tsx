import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessEvent } from '@/api/generated';
import { getPaginationProps } from '@/components/pagination';
import { ListItemFrame, SectionHeader, useContentPadding } from '@/components/ui';
import { AccessEventRow } from '@/features/access/components/access-event-row';
import { buildLogItems, formatDayTitle, type LogItem } from '@/features/access/log-items';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

/** Within this offset a live event scrolls into view. Beyond it the visible rows keep their position. */
const AUTOSCROLL_OFFSET = 80;

type AccessEventListProps = {
  query: UseInfiniteQueryResult<AccessEvent[], unknown>;
  today: string;
  isPersonHidden: boolean;
};

export function AccessEventList({ query, today, isPersonHidden }: AccessEventListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const items = useMemo(() => buildLogItems(query.data ?? []), [query.data]);

  function renderItem({ item }: { item: LogItem }) {
    return item.type === 'day' ? (
      <View className="py-2.5">
        <SectionHeader title={formatDayTitle(item.date, today, t)} />
      </View>
    ) : (
      <ListItemFrame isFirst={item.isFirst} isLast={item.isLast}>
        <AccessEventRow event={item.event} isPersonHidden={isPersonHidden} />
      </ListItemFrame>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      {...getPaginationProps(query)}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_OFFSET }}
      contentContainerStyle={contentPadding}
      {...refreshProps}
    />
  );
}
