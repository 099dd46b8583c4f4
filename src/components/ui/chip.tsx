import { Pressable, type PressableProps, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tv } from './variants';

const chipVariants = tv({
  base: 'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5',
  variants: {
    surface: { card: 'bg-card', fill: 'bg-fill' },
    isSelected: { true: 'bg-foreground' },
  },
});

type PressableChipProps = Pick<PressableProps, 'role' | 'onPress'> & {
  label: string;
  icon?: IconName;
  surface?: 'card' | 'fill';
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** A 36-point chip inside a 44-point target. */
export function PressableChip({
  label,
  icon,
  surface = 'card',
  isSelected,
  isDisabled,
  ...pressableProps
}: PressableChipProps) {
  const enabledColor = isSelected ? 'inverse' : 'foreground';
  const color = isDisabled ? 'muted' : enabledColor;

  return (
    <Pressable
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      className="max-w-full py-1 active:opacity-70"
      {...pressableProps}
    >
      <View className={chipVariants({ surface, isSelected })}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

type ChipProps = { label: string; isSelected: boolean; onPress: () => void };

/** One option of a single-choice filter. The parent has `role="radiogroup"`. */
export function Chip(props: ChipProps) {
  return <PressableChip role="radio" {...props} />;
}

type ActionChipProps = { label: string; icon: IconName; onPress: () => void; isDisabled?: boolean };

/** A button in a row of chips. */
export function ActionChip(props: ActionChipProps) {
  return <PressableChip role="button" {...props} />;
}
