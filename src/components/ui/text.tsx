import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants';

import { useChangeAnnouncement } from '@/lib/announcements';

import { tv } from './variants';

const textVariants = tv({
  variants: {
    variant: {
      display: 'font-bold text-3xl tracking-[-1px]',
      largeTitle: 'font-bold text-2xl tracking-[-0.6px]',
      title: 'font-bold text-xl tracking-[-0.3px]',
      heading: 'font-semibold text-lg tracking-[-0.2px]',
      label: 'font-semibold text-base',
      body: 'font-medium text-base',
      captionStrong: 'font-semibold text-sm',
      caption: 'font-medium text-sm',
      micro: 'font-semibold text-xs',
    },
    color: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      inverse: 'text-inverse',
      'on-primary': 'text-on-primary',
      'on-dimmer': 'text-on-dimmer',
      'on-alarm': 'text-on-alarm',
      success: 'text-success',
      warning: 'text-warning',
      info: 'text-info',
      secondary: 'text-secondary',
      danger: 'text-danger',
    },
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
});

type TextProps = NativeTextProps &
  VariantProps<typeof textVariants> & {
    /** Uses fixed-width digits, so that a live value does not shift the layout. */
    isTabular?: boolean;
  };

export type TextColor = NonNullable<TextProps['color']>;

/** Announces each new string in `children`. React Native's `Text` ignores `aria-live`. */
function LiveText(props: NativeTextProps) {
  useChangeAnnouncement(typeof props.children === 'string' ? props.children : undefined);

  return <NativeText {...props} />;
}

export function Text({ variant, color, isTabular, className, style, ...props }: TextProps) {
  const Component = props['aria-live'] === 'polite' ? LiveText : NativeText;

  return (
    <Component
      className={textVariants({ variant, color, className })}
      style={[isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
