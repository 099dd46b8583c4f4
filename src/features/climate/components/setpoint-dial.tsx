import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import {
  type AdjustableOptions,
  getRangeFraction,
  Text,
  type ThemeColor,
  useThemeColor,
} from '@/components/ui';
import { SETPOINT_RANGE } from '@/features/climate/aircon-settings';
import {
  buildRingPath,
  getDialGeometry,
  getPointAtFraction,
  THUMB_RADIUS,
} from '@/features/climate/dial-geometry';
import { useDial } from '@/features/climate/hooks/use-dial';

const MIN_WIDTH = 140;
const REGULAR_MIN_WIDTH = 180;
const MAX_WIDTH = 204;
const RING_PROPS = { fill: 'none', strokeWidth: 16, strokeLinecap: 'round' } as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type SetpointDialProps = Pick<
  AdjustableOptions,
  'value' | 'range' | 'onChange' | 'onStep' | 'isLoading' | 'isDisabled'
> & {
  color: ThemeColor;
  /** Shown under the setpoint. */
  caption?: string;
  /** Shown in the ring's gap. */
  badge?: ReactNode;
};

export function SetpointDial({ color, caption, badge, ...options }: SetpointDialProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(MAX_WIDTH);
  const geometry = useMemo(() => getDialGeometry(width), [width]);
  const animatedValue = useSharedValue(options.value);
  const trackColor = useThemeColor('fill');
  const fillColor = useThemeColor(color);
  const { gesture, displayedValue, accessibilityProps } = useDial(geometry, {
    ...options,
    label: t('climate.setpoint'),
    valueText: t('climate.degrees', { value: options.value }),
    animatedValue,
  });
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset:
      geometry.arcLength * (1 - getRangeFraction(animatedValue.get(), SETPOINT_RANGE)),
  }));
  const thumbStyle = useAnimatedStyle(() => {
    const fraction = getRangeFraction(animatedValue.get(), SETPOINT_RANGE);
    const { x, y } = getPointAtFraction(fraction, geometry);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const path = buildRingPath(geometry);
  const isCompact = width < REGULAR_MIN_WIDTH;

  return (
    <View
      className="flex-1 items-center"
      onLayout={({ nativeEvent }) =>
        setWidth(clamp(nativeEvent.layout.width, MIN_WIDTH, MAX_WIDTH))
      }
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...accessibilityProps} accessibilityHint={caption}>
          <Svg width={width} height={geometry.height}>
            <Path {...RING_PROPS} d={path} stroke={trackColor} />
            <AnimatedPath
              {...RING_PROPS}
              d={path}
              stroke={fillColor}
              strokeDasharray={[geometry.arcLength, 2 * geometry.arcLength]}
              animatedProps={fillProps}
            />
          </Svg>
          <View
            className="absolute top-0 items-center justify-center"
            style={{ width, height: width }}
          >
            <Text
              variant={isCompact ? 'largeTitle' : 'display'}
              maxFontSizeMultiplier={1.15}
              isTabular
            >
              {t('climate.degrees', { value: displayedValue })}
            </Text>
            {caption ? (
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} isTabular>
                {caption}
              </Text>
            ) : null}
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <View
              className="size-7 rounded-full border-3 bg-thumb shadow-sm"
              style={{ borderColor: fillColor }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {badge && <View className={isCompact ? undefined : '-mt-3'}>{badge}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: { position: 'absolute', left: -THUMB_RADIUS, top: -THUMB_RADIUS },
});
