import { Pressable } from 'react-native';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { tv } from './variants';

const powerButtonVariants = tv({
  base: 'items-center justify-center rounded-full bg-fill active:opacity-70',
  variants: {
    size: { regular: 'size-11', large: 'size-15' },
    isHighlighted: { true: 'bg-primary' },
    isDisabled: { true: 'opacity-60' },
  },
});

type PowerButtonProps = {
  label: string;
  isOn: boolean;
  onPress: () => void;
  size?: 'regular' | 'large';
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function PowerButton({
  label,
  isOn,
  onPress,
  size = 'regular',
  isLoading = false,
  isDisabled = false,
}: PowerButtonProps) {
  const isInactive = isDisabled || isLoading;
  const isHighlighted = isOn && !isInactive;

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={onPress}
      className={powerButtonVariants({ size, isHighlighted, isDisabled })}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name="power" size={24} color={isHighlighted ? 'on-primary' : 'muted'} />
      )}
    </Pressable>
  );
}
