import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterOptions } from './filter-options';
import { useBottomInset } from './layout';
import type { Option } from './option-row';
import { SearchField } from './search-field';
import { Text } from './text';

type SearchableOptionListProps<Value extends string> = {
  options: readonly Option<Value>[];
  placeholder: string;
  renderOption: (option: Option<Value>) => ReactElement;
};

export function SearchableOptionList<Value extends string>({
  options,
  placeholder,
  renderOption,
}: SearchableOptionListProps<Value>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [query, setQuery] = useState('');

  return (
    <>
      <View className="px-5 pb-3">
        <SearchField value={query} onChangeText={setQuery} placeholder={placeholder} />
      </View>
      <BottomSheetFlatList<Option<Value>>
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            {t('common.noMatches', { query: query.trim() })}
          </Text>
        }
      />
    </>
  );
}
