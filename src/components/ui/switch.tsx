import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/lib/haptics';

import { TRANSITION_DURATION_MS } from './layout';
import { tv } from './variants';

const THUMB_TRAVEL = 20;

const trackVariants = tv({
  base: 'w-12.5 items-start rounded-full bg-fill-strong p-0.75',
  variants: { isOn: { true: 'bg-primary' }, isDisabled: { true: 'opacity-50' } },
});

type SwitchProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleValue}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className={trackVariants({ isOn, isDisabled })}>
        <Animated.View style={thumbStyle}>
          <View className="size-6 rounded-full bg-thumb shadow-sm" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
