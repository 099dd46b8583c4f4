import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './text';
import { tv } from './variants';

const rowVariants = tv({
  slots: {
    row: 'flex-row',
    target: 'grow active:opacity-70',
    pill: 'grow items-center justify-center rounded-full',
  },
  variants: {
    variant: {
      segments: {
        row: 'rounded-full bg-foreground/5',
        target: 'shrink p-0.75',
        pill: 'min-h-9.5 px-0.5',
      },
      chips: {
        row: 'flex-wrap gap-x-1.5',
        target: 'py-1',
        pill: 'min-h-9 min-w-11 bg-fill px-1.5',
      },
    },
    isDisabled: { true: { row: 'opacity-50' } },
  },
});

const OPTION_STYLES = {
  segments: {
    selectedSurface: 'bg-card shadow-sm dark:bg-fill-strong',
    selectedColor: 'foreground',
    color: 'muted',
  },
  chips: { selectedSurface: 'bg-foreground', selectedColor: 'inverse', color: 'foreground' },
} as const;

type RadioRowProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** May match none of `options`. */
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  className?: string;
};

function RadioRow<Value extends string | number>({
  variant,
  label,
  options,
  value,
  onChange,
  isDisabled,
  className,
}: RadioRowProps<Value> & { variant: keyof typeof OPTION_STYLES }) {
  const { row, target, pill } = rowVariants({ variant, isDisabled });
  const { selectedSurface, selectedColor, color } = OPTION_STYLES[variant];

  function selectValue(nextValue: Value) {
    if (nextValue !== value) {
      playSelectionHaptic();
      onChange(nextValue);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} className={row({ className })}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(option.value)}
            className={target()}
          >
            <View className={pill({ className: isSelected && selectedSurface })}>
              <Text
                variant="captionStrong"
                color={isSelected ? selectedColor : color}
                numberOfLines={2}
                className="text-center"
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

/** A single choice among the segments of one track. */
export function SegmentedControl<Value extends string>(props: RadioRowProps<Value>) {
  return <RadioRow variant="segments" {...props} />;
}

/** A single choice among chips that fill the row and wrap. */
export function ChoiceChips<Value extends string | number>(props: RadioRowProps<Value>) {
  return <RadioRow variant="chips" {...props} />;
}
