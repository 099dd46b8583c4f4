import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessGroup } from '@/api/generated';
import { ListSkeleton } from '@/components/list-skeleton';
import { getPaginationProps } from '@/components/pagination';
import { QueryView } from '@/components/query-view';
import {
  ListItemFrame,
  SearchField,
  SectionHeader,
  Spinner,
  useContentPadding,
} from '@/components/ui';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { useGroups } from '@/features/groups/hooks/use-groups';
import { GroupFilterChips } from '@/features/people/components/group-filter-chips';
import { InvitePrompt, NoResults } from '@/features/people/components/people-empty-states';
import { InvitedRow, MemberRow } from '@/features/people/components/people-rows';
import { useDebouncedSearch } from '@/features/people/hooks/use-debounced-search';
import { usePeople } from '@/features/people/hooks/use-people';
import { useZoneNames } from '@/features/people/hooks/use-zone-names';
import { buildListItems, type PeopleListItem } from '@/features/people/list-items';
import { formatPersonSummary } from '@/features/people/person-summary';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const SKELETON = (
  <View className="mt-3">
    <ListSkeleton rowCount={5} />
  </View>
);

export function PeopleList({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const listRef = useRef<FlashListRef<PeopleListItem>>(null);
  const userId = useCurrentUser().data?.id;
  const groups = useGroups(siteId).data;
  const zoneNames = useZoneNames(siteId);

  const { search, fieldProps } = useDebouncedSearch();
  const [groupId, setGroupId] = useState<string>();
  // Looked up on every render, so that deleting the selected group clears the filter.
  const group = groups?.find(({ id }) => id === groupId);
  const query = usePeople(siteId, { search, groupId: group?.id });
  const { data, isPlaceholderData } = query;
  const paginationProps = getPaginationProps(query);
  const items = useMemo(() => buildListItems(data?.people ?? []), [data]);
  const totalCount = search || isPlaceholderData ? undefined : data?.count;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [search]);

  const openPerson = useCallback(
    (membershipId: string) => navigation.navigate('Person', { siteId, membershipId }),
    [navigation, siteId],
  );

  function openGroup({ id }: AccessGroup) {
    navigation.navigate('Group', { siteId, groupId: id });
  }

  function clearFilters() {
    fieldProps.onChangeText('');
    setGroupId(undefined);
  }

  function renderItem({ item, index }: { item: PeopleListItem; index: number }) {
    if (item.type === 'header') {
      return (
        <View className="justify-center py-2.5">
          <SectionHeader title={t(`people.list.${item.key}`)} />
          <View className="absolute right-1">
            {isPlaceholderData && index === 0 && <Spinner />}
          </View>
        </View>
      );
    }
    return (
      <ListItemFrame isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'invited' ? (
          <InvitedRow person={item.person} onOpen={openPerson} />
        ) : (
          <MemberRow
            person={item.person}
            summary={formatPersonSummary(item.person, { groups, zoneNames }, t)}
            isSelf={item.person.userId === userId}
            onOpen={openPerson}
          />
        )}
      </ListItemFrame>
    );
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField
          variant="card"
          {...fieldProps}
          placeholder={
            totalCount
              ? t('people.list.searchCount', { count: totalCount })
              : t('people.list.search')
          }
        />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        {...paginationProps}
        ListHeaderComponent={
          <GroupFilterChips
            siteId={siteId}
            groups={groups}
            selectedGroup={group}
            onChange={setGroupId}
            onOpenGroup={openGroup}
          />
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={SKELETON}>
            {() =>
              isPlaceholderData ? (
                SKELETON
              ) : (
                <NoResults
                  search={search}
                  group={group}
                  onClearFilters={clearFilters}
                  onOpenGroup={openGroup}
                />
              )
            }
          </QueryView>
        }
        ListFooterComponent={
          <View>
            {paginationProps.ListFooterComponent}
            <InvitePrompt siteId={siteId} isVisible={!group && totalCount === 1} />
          </View>
        }
        // Anchoring to a visible row would scroll the chips away when the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
        {...refreshProps}
      />
    </View>
  );
}
