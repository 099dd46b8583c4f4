import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tv } from './variants';

const chipVariants = tv({
  base: 'min-h-9 min-w-11 items-center justify-center rounded-full bg-card px-3.5',
  variants: {
    isSelected: { true: 'bg-foreground' },
  },
});

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a single-choice filter. The parent has `role="radiogroup"`. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="py-1 active:opacity-70"
    >
      <View className={chipVariants({ isSelected })}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'inverse' : 'foreground'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

type ActionChipProps = { label: string; icon: IconName; onPress: () => void; isDisabled?: boolean };

/** A button in a row of chips. */
export function ActionChip({ label, icon, onPress, isDisabled }: ActionChipProps) {
  const color = isDisabled ? 'muted' : 'foreground';

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="py-1 active:opacity-70"
    >
      <View className={chipVariants({ className: 'flex-row gap-1' })}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
