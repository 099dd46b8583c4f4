import { Pressable, View } from 'react-native';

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
