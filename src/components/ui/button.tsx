import { Pressable, type PressableProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { tv } from './variants';

const buttonVariants = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-fill',
      card: 'bg-card',
      inverse: 'bg-foreground',
      danger: 'bg-danger-surface',
      ghost: '',
    },
    size: { regular: 'min-h-13 px-6', small: 'min-h-11 px-4' },
    isDisabled: { true: 'bg-fill-strong/40' },
  },
});

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'foreground',
  card: 'foreground',
  inverse: 'inverse',
  danger: 'danger',
  ghost: 'muted',
} as const;

export type ButtonProps = Omit<PressableProps, 'children' | 'disabled'> &
  VariantProps<typeof buttonVariants> & { label: string; icon?: IconName; isLoading?: boolean };

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  className,
  ...props
}: ButtonProps) {
  const isInactive = isDisabled || isLoading;
  const color = isInactive ? 'muted' : CONTENT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isInactive}
      className={buttonVariants({ variant, size, isDisabled: isInactive, className })}
      {...props}
    >
      {isLoading ? <Spinner /> : icon && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
