import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership, MembershipStatus } from '@/api/generated';
import { ListSkeleton } from '@/components/list-skeleton';
import { getPaginationProps } from '@/components/pagination';
import { QueryView } from '@/components/query-view';
import { SearchField, Text, useBottomInset } from '@/components/ui';
import { useDebouncedSearch } from '@/features/people/hooks/use-debounced-search';
import { usePeople } from '@/features/people/hooks/use-people';

type PickerListProps = {
  siteId: string;
  status?: MembershipStatus;
  /** Shown above the people while there is no search. */
  firstRow?: ReactElement;
  renderPerson: (person: Membership) => ReactElement;
};

/** The search field and paginated results of a full-height sheet. */
export function PickerList({ siteId, status, firstRow, renderPerson }: PickerListProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { search, fieldProps } = useDebouncedSearch();
  const query = usePeople(siteId, { search, status });

  return (
    <>
      <View className="px-5 pb-2">
        <SearchField {...fieldProps} placeholder={t('people.list.search')} />
      </View>
      <BottomSheetFlatList<Membership>
        data={query.data?.people}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => renderPerson(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        ListHeaderComponent={search ? null : firstRow}
        {...getPaginationProps(query)}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
            {() => (
              <Text color="muted" className="p-6 text-center">
                {search ? t('common.noMatches', { query: search }) : t('people.picker.empty')}
              </Text>
            )}
          </QueryView>
        }
      />
    </>
  );
}
