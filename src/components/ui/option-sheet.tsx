import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { type Option, OptionRow } from './option-row';
import { SearchableOptionList } from './searchable-option-list';
import { SheetContent } from './sheet-content';
import { SheetHeader } from './sheet-header';
import { SheetModal, type SheetVisibilityProps } from './sheet-modal';

export type OptionSheetProps<Value extends string> = SheetVisibilityProps & {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** For long lists: makes the sheet full height, virtualised and searchable. */
  searchPlaceholder?: string;
};

/** A single-choice list that closes on selection. */
export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
  searchPlaceholder,
}: OptionSheetProps<Value>) {
  const isSearchable = searchPlaceholder !== undefined;

  function selectValue(nextValue: Value) {
    playSelectionHaptic();
    onClose();
    onChange(nextValue);
  }

  function renderOption(option: Option<Value>) {
    return (
      <OptionRow
        key={option.value}
        option={option}
        isSelected={option.value === value}
        onPress={() => selectValue(option.value)}
      />
    );
  }

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} isFullHeight={isSearchable}>
      {isSearchable ? (
        <>
          <SheetHeader title={title} onClose={onClose} />
          <SearchableOptionList
            options={options}
            placeholder={searchPlaceholder}
            renderOption={renderOption}
          />
        </>
      ) : (
        <SheetContent title={title} onClose={onClose}>
          <View role="radiogroup" aria-label={title}>
            {options.map(renderOption)}
          </View>
        </SheetContent>
      )}
    </SheetModal>
  );
}
