import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPaginationProps } from '@/components/pagination';
import {
  AUTOSCROLL_OFFSET,
  ListItemFrame,
  SectionHeader,
  useContentPadding,
} from '@/components/ui';
import { formatRelativeDay } from '@/lib/time';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

/** `at` is an ISO 8601 timestamp in site time. */
type DatedEntry = { id: string; at: string };

type ListItem<Entry> =
  | { type: 'day'; key: string; date: string }
  | { type: 'entry'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

function buildListItems<Entry extends DatedEntry>(entries: Entry[]): ListItem<Entry>[] {
  return entries.flatMap((entry, index): ListItem<Entry>[] => {
    const [date = ''] = entry.at.split('T');
    const isFirst = !entries[index - 1]?.at.startsWith(date);
    const isLast = !entries[index + 1]?.at.startsWith(date);
    const item: ListItem<Entry> = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: date, date }, item] : [item];
  });
}

type DayGroupedListProps<Entry> = {
  /** Selects the entries of all loaded pages, newest first. */
  query: UseInfiniteQueryResult<Entry[], unknown>;
  /** The site's date. */
  today: string;
  renderEntry: (entry: Entry) => ReactElement;
};

/** A paginated list with one card for each day, under a header that sticks while scrolling. */
export function DayGroupedList<Entry extends DatedEntry>({
  query,
  today,
  renderEntry,
}: DayGroupedListProps<Entry>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const [isScrolled, setIsScrolled] = useState(false);
  const items = useMemo(() => buildListItems(query.data ?? []), [query.data]);
  const headerIndices = useMemo(
    () => items.flatMap((item, index) => (item.type === 'day' ? index : [])),
    [items],
  );

  function renderItem({ item, target }: ListRenderItemInfo<ListItem<Entry>>) {
    // The sticky header is a second copy, drawn outside the content's padding.
    const isSticky = target === 'StickyHeader';
    if (isSticky && !isScrolled) {
      // Its opaque background would cover the screen's glow.
      return null;
    }

    return item.type === 'day' ? (
      <View aria-hidden={isSticky} className={isSticky ? 'bg-background px-4 py-2.5' : 'py-2.5'}>
        <SectionHeader title={formatRelativeDay(item.date, today, t)} />
      </View>
    ) : (
      <ListItemFrame isFirst={item.isFirst} isLast={item.isLast}>
        {renderEntry(item.entry)}
      </ListItemFrame>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      stickyHeaderIndices={headerIndices}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      {...getPaginationProps(query)}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_OFFSET }}
      contentContainerStyle={contentPadding}
      {...refreshProps}
    />
  );
}
