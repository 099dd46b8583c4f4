import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './text';
import { tv } from './variants';

const segmentVariants = tv({
  base: 'min-h-9.5 items-center justify-center rounded-full px-0.5',
  variants: { isSelected: { true: 'bg-card shadow-sm dark:bg-fill-strong' } },
});

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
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
      className={cn('flex-row rounded-full bg-foreground/5', isDisabled && 'opacity-50')}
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
            className="shrink grow p-0.75 active:opacity-70"
          >
            <View className={segmentVariants({ isSelected })}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
