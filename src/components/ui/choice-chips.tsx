import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './text';
import { tv } from './variants';

const chipVariants = tv({
  base: 'min-h-9 min-w-11 items-center justify-center rounded-full bg-fill px-1.5',
  variants: { isSelected: { true: 'bg-foreground' } },
});

type ChoiceChipsProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  className?: string;
};

/** A single choice among chips that fill the row. `value` may match none of `options`. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  className,
}: ChoiceChipsProps<Value>) {
  function selectValue(nextValue: Value) {
    if (nextValue !== value) {
      playSelectionHaptic();
      onChange(nextValue);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row flex-wrap gap-x-1.5', isDisabled && 'opacity-50', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(option.value)}
            className="grow py-1 active:opacity-70"
          >
            <View className={chipVariants({ isSelected })}>
              <Text variant="captionStrong" color={isSelected ? 'inverse' : 'foreground'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
