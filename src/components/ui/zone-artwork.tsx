import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { Halo } from './halo';
import { TRANSITION_DURATION_MS } from './layout';
import { ZONE_IMAGES } from './zone-images';

const ASPECT_RATIO = 900 / 810;

type ZoneArtworkProps = {
  kind: keyof typeof ZONE_IMAGES;
  width: number;
  /** 0 (off) to 100. A number is animated; a shared value is followed frame by frame. */
  level?: number | DerivedValue<number>;
  hasHalo?: boolean;
  /** Fades the picture, for cached data that may be out of date. */
  isStale?: boolean;
};

export function getLitOpacity(level: number): number {
  'worklet';
  return level > 0 ? 0.25 + 0.75 * Math.sqrt(level / 100) : 0;
}

export function ZoneArtwork({
  kind,
  width,
  level = 100,
  hasHalo = false,
  isStale = false,
}: ZoneArtworkProps) {
  const opacity = useDerivedValue(() =>
    typeof level === 'number'
      ? withTiming(getLitOpacity(level), { duration: TRANSITION_DURATION_MS })
      : getLitOpacity(level.get()),
  );
  const litStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View
      aria-hidden
      pointerEvents="none"
      needsOffscreenAlphaCompositing={isStale}
      className={isStale ? 'opacity-50' : undefined}
      style={{ width, height: width / ASPECT_RATIO }}
    >
      {hasHalo && (
        <Animated.View style={[styles.halo, litStyle]}>
          <Halo />
        </Animated.View>
      )}
      <Image source={ZONE_IMAGES[kind].off} style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, litStyle]}>
        <Image source={ZONE_IMAGES[kind].on} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', top: '-2%', bottom: '-4%', left: '-20%', right: '-20%' },
});
