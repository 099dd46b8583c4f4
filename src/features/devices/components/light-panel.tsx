import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Device } from '@/api/generated';
import { DeviceImage, getLitOpacity, Halo } from '@/components/ui';
import { useDeviceLightControl } from '@/features/devices/hooks/use-device-light-control';
import { LightControls } from '@/features/zones/components/light-controls';

const IMAGE_SIZE = 144;

/** A light's dimmer and power button, under a picture that follows the dimmer. */
export function LightPanel({ device }: { device: Device }) {
  const control = useDeviceLightControl(device);
  const displayedLevel = useSharedValue(control.level);
  const litStyle = useAnimatedStyle(() => ({ opacity: getLitOpacity(displayedLevel.get()) }));

  return (
    <>
      <View aria-hidden className="h-44 w-64 items-center justify-center self-center">
        <DeviceImage type="light" size={IMAGE_SIZE} isOn={false} />
        {device.state === 'online' && (
          <Animated.View style={[StyleSheet.absoluteFill, litStyle]}>
            <Halo />
            <View className="absolute inset-0 items-center justify-center">
              <DeviceImage type="light" size={IMAGE_SIZE} />
            </View>
          </Animated.View>
        )}
      </View>
      <LightControls control={control} switchLabel={device.name} displayedLevel={displayedLevel} />
    </>
  );
}
