import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { FieldMessage } from './field-message';
import { Text } from './text';
import { tv } from './variants';

/** The window width, divided by the font scale, below which four columns truncate their labels. */
const FOUR_COLUMN_MIN_WIDTH = 385;

const gridVariants = tv({
  slots: {
    grid: '-my-0.75 flex-row flex-wrap',
    cell: 'w-1/4 p-0.75 active:opacity-70',
    tile: 'grow items-center justify-center gap-1 rounded-field border border-transparent py-2',
  },
  variants: {
    variant: { plain: { cell: 'px-0' }, filled: { grid: '-mx-0.75', tile: 'bg-fill' } },
    isNarrow: { true: { cell: 'w-1/3' } },
    isSelected: { true: { tile: 'border-primary bg-success-surface' } },
  },
});

export type ChoiceGridProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string; image: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  variant?: 'plain' | 'filled';
  error?: string;
};

export function ChoiceGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'plain',
  error,
}: ChoiceGridProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const { grid, cell, tile } = gridVariants({
    variant,
    isNarrow: width / fontScale < FOUR_COLUMN_MIN_WIDTH,
  });

  function selectValue(nextValue: Value) {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View>
      <View role="radiogroup" aria-label={label} className={grid()}>
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            className={cell()}
          >
            <View className={tile({ isSelected: option.value === value })}>
              {option.image}
              <Text variant="micro" numberOfLines={2} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
