import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { PressableChip } from './chip';
import { FieldMessage, type FieldMessageProps } from './field-message';
import type { Option } from './option-row';
import { toggleValue } from './toggle-value';

type ChipGroupProps = FieldMessageProps & {
  label: string;
  options: readonly Option[];
  values: readonly string[];
  onChange: (values: string[]) => void;
};

/** A multiple-choice field of wrapping chips. */
export function ChipGroup({ label, options, values, onChange, error, hint }: ChipGroupProps) {
  function toggleOption(option: Option) {
    playSelectionHaptic();
    onChange(toggleValue(values, option.value));
  }

  return (
    <View>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => {
          const isSelected = values.includes(option.value);

          return (
            <PressableChip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? 'check' : undefined}
              surface="fill"
              isSelected={isSelected}
              onPress={() => toggleOption(option)}
            />
          );
        })}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
