import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';

import { Icon, type SliderRange, Spinner, Text, useSlider, useThemeColor } from '@/components/ui';

const LEVEL_RANGE: SliderRange = {
  min: 0,
  max: 100,
  step: 1,
  tapStep: 5,
  hapticStep: 10,
  accessibilityStep: 10,
};

type DimmerLabelProps = {
  level: number;
  width: number;
  color: 'foreground' | 'on-dimmer';
  isLoading: boolean;
};

function DimmerLabel({ level, width, color, isLoading }: DimmerLabelProps) {
  const { t } = useTranslation();

  return (
    <View className="absolute inset-y-0 left-0 flex-row items-center gap-2 px-4" style={{ width }}>
      <View className="w-6 items-center">
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          <Icon name={level > 0 ? 'lightbulb-on' : 'lightbulb-outline'} size={24} color={color} />
        )}
      </View>
      <Text variant="title" color={color} isTabular>
        {t('zones.lights.level', { level })}
      </Text>
    </View>
  );
}

type DimmerSliderProps = {
  label: string;
  /** The level shown outside a drag, from 0 to 100. */
  level: number;
  /** Receives the level of every frame, so that other views can follow the drag. */
  displayedLevel: SharedValue<number>;
  /** Called on release, on a tap and on a screen reader's adjustment. */
  onChange: (level: number) => void;
  isLoading: boolean;
  isDisabled: boolean;
};

export function DimmerSlider({
  label,
  level,
  displayedLevel,
  onChange,
  isLoading,
  isDisabled,
}: DimmerSliderProps) {
  const gradientColors = [useThemeColor('dimmer-start'), useThemeColor('dimmer-end')] as const;
  const { gesture, trackProps, trackWidth, displayedValue } = useSlider({
    testID: 'dimmer',
    label,
    value: level,
    range: LEVEL_RANGE,
    animatedValue: displayedLevel,
    onChange,
    isLoading,
    isDisabled,
  });
  const fillStyle = useAnimatedStyle(() => ({ width: `${displayedLevel.get()}%` }));
  const labelProps = { level: displayedValue, width: trackWidth, isLoading };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...trackProps}
        className={cn(
          'h-15 flex-1 overflow-hidden rounded-tile bg-fill',
          isDisabled && 'opacity-70',
        )}
      >
        <DimmerLabel color="foreground" {...labelProps} />
        {/* The fill clips a second label, so that the text contrasts with both backgrounds. */}
        <Animated.View aria-hidden style={[styles.fill, fillStyle]}>
          {isDisabled ? (
            <View className="absolute inset-0 bg-fill-strong" />
          ) : (
            <LinearGradient
              colors={gradientColors}
              start={{ x: 0, y: 0.5 }}
              end={{ x: 1, y: 0.5 }}
              style={StyleSheet.absoluteFill}
            />
          )}
          <DimmerLabel color={isDisabled ? 'foreground' : 'on-dimmer'} {...labelProps} />
          {/* The minimum width clips the handle before it can overlap the label. */}
          <View className="min-w-32 flex-1 items-end justify-center pr-2.5">
            <View
              className={cn('h-6 w-1 rounded-full', isDisabled ? 'bg-muted' : 'bg-on-dimmer/40')}
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: {
    height: '100%',
    overflow: 'hidden',
    borderTopRightRadius: 20,
    borderBottomRightRadius: 20,
  },
});
