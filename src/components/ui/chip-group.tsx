import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { FieldMessage, type FieldMessageProps } from './field-message';
import { Icon } from './icon';
import type { Option } from './option-row';
import { Text } from './text';
import { toggleValue } from './toggle-value';
import { tv } from './variants';

const chipVariants = tv({
  base: 'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full bg-fill px-3.5',
  variants: { isSelected: { true: 'bg-foreground' } },
});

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
            <Pressable
              key={option.value}
              role="checkbox"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => toggleOption(option)}
              className="max-w-full py-1 active:opacity-70"
            >
              <View className={chipVariants({ isSelected })}>
                {isSelected && <Icon name="check" size={16} color="inverse" />}
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'inverse' : 'foreground'}
                  numberOfLines={1}
                  className="shrink"
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
