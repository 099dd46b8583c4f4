import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';

import { Stepper } from './stepper';
import { Text } from './text';
import { type SliderOptions, useSlider } from './use-slider';
import { type ThemeColor, useThemeColor } from './use-theme-color';
import { getRangeFraction } from './value-range';

const THUMB_RADIUS = 14;

type SliderProps = Omit<SliderOptions, 'animatedValue' | 'valueText' | 'inset'> & {
  formatValue: (value: number) => string;
  color: ThemeColor;
  labelVariant?: 'label' | 'heading';
};

/** A slider under its label and its value. `onStep` adds a step button at each end. */
export function Slider({ formatValue, color, labelVariant = 'label', ...options }: SliderProps) {
  const { label, value, range, onStep, isDisabled } = options;
  const animatedValue = useSharedValue(value);
  const backgroundColor = useThemeColor(isDisabled ? 'fill-strong' : color);
  const { gesture, trackProps, displayedValue } = useSlider({
    ...options,
    animatedValue,
    valueText: formatValue(value),
    inset: THUMB_RADIUS,
  });
  const fillStyle = useAnimatedStyle(() => ({
    width: `${getRangeFraction(animatedValue.get(), range) * 100}%`,
  }));

  const track = (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...trackProps} className={cn('h-11 justify-center', onStep && 'mx-1 flex-1')}>
        <View className="h-2 rounded-full bg-fill px-3.5">
          <Animated.View style={[styles.fill, fillStyle]}>
            <View
              className="absolute inset-y-0 right-0 -left-3.5 rounded-full"
              style={{ backgroundColor }}
            />
            <View className="absolute -top-2.5 -right-3.5 size-7 rounded-full border border-fill-strong bg-thumb shadow-sm" />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );

  return (
    <View className={cn(onStep && 'gap-2')}>
      <View className="flex-row items-center justify-between gap-3">
        <Text
          role={labelVariant === 'heading' ? 'heading' : undefined}
          variant={labelVariant}
          className="shrink"
        >
          {label}
        </Text>
        <Text variant="heading" isTabular>
          {formatValue(displayedValue)}
        </Text>
      </View>
      {onStep ? (
        <Stepper
          label={label}
          value={value}
          range={range}
          onChange={onStep}
          isDisabled={isDisabled}
        >
          {track}
        </Stepper>
      ) : (
        track
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: '100%' } });
