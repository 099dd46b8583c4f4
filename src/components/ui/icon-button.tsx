import { Pressable, type PressableProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { tv } from './variants';

const iconButtonVariants = tv({
  base: 'size-11 items-center justify-center rounded-full active:opacity-70',
  variants: {
    variant: { primary: 'bg-primary', secondary: 'bg-fill', card: 'bg-raised', ghost: '' },
    isDisabled: { true: 'bg-fill-strong/40' },
  },
});

const ICON_COLORS = {
  primary: 'on-primary',
  secondary: 'foreground',
  card: 'foreground',
  ghost: 'muted',
} as const;

type IconButtonProps = Omit<PressableProps, 'children' | 'disabled'> &
  VariantProps<typeof iconButtonVariants> & { icon: IconName; label: string };

export function IconButton({
  icon,
  label,
  variant = 'card',
  isDisabled,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={iconButtonVariants({ variant, isDisabled, className })}
      {...props}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'muted' : ICON_COLORS[variant]} />
    </Pressable>
  );
}
