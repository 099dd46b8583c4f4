import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useThemeColor } from './use-theme-color';
import { tv } from './variants';

const PULSE_DURATION_MS = 900;

const skeletonVariants = tv({ base: 'overflow-hidden rounded-field' });

/** A pulsing placeholder block, sized by `className`. Reanimated honours reduced motion. */
export function Skeleton({ className }: { className: string }) {
  const backgroundColor = useThemeColor('fill-strong');
  const opacity = useSharedValue(0.45);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.25, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={skeletonVariants({ className })}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, pulseStyle]} />
    </View>
  );
}
