import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { useThemeColor } from './use-theme-color';
import { tv } from './variants';

const cardVariants = tv({
  base: 'rounded-card border border-card-border bg-card p-4 shadow-sm',
  variants: {
    variant: {
      plain: '',
      lit: '',
      highlighted: 'border-primary',
      tile: 'rounded-tile p-3',
      dashed: 'rounded-tile border-dashed border-fill-strong bg-transparent p-3 shadow-none',
    },
    isPressable: { true: 'active:opacity-80' },
  },
});

const GRADIENTS = {
  lit: { color: 'lit', start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  highlighted: { color: 'glow-left', start: { x: 0.5, y: 1 }, end: { x: 0.5, y: 0 } },
} as const;

type CardProps = ViewProps & {
  variant?: 'plain' | 'lit' | 'highlighted' | 'tile' | 'dashed';
  onPress?: () => void;
};

function GradientBackground({ variant }: { variant: keyof typeof GRADIENTS }) {
  const { color, start, end } = GRADIENTS[variant];
  const colors = [useThemeColor('card'), useThemeColor(color)] as const;

  return (
    <View className="absolute inset-0 overflow-hidden rounded-[23px] opacity-90">
      <LinearGradient
        colors={colors}
        locations={[0.34, 0.92]}
        start={start}
        end={end}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function Card({ variant = 'plain', onPress, className, children, ...props }: CardProps) {
  const cardClassName = cardVariants({ variant, isPressable: Boolean(onPress), className });
  const content = (
    <>
      {(variant === 'lit' || variant === 'highlighted') && <GradientBackground variant={variant} />}
      {children}
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={cardClassName} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={cardClassName} {...props}>
      {content}
    </View>
  );
}
