import { View } from 'react-native';

import type { Device } from '@/api/generated';
import { DeviceImage, Text } from '@/components/ui';
import { useDeviceStateText } from '@/features/devices/hooks/use-device-state-text';

export function DeviceHero({ device }: { device: Device }) {
  const stateText = useDeviceStateText(device);
  const isOnline = device.state === 'online';

  return (
    <View className="items-center pb-2">
      <View className={isOnline ? 'opacity-100' : 'opacity-50'}>
        <DeviceImage type={device.type} size={136} isOn={false} />
      </View>
      <Text
        variant={isOnline ? 'largeTitle' : 'title'}
        color={isOnline ? 'foreground' : 'muted'}
        isTabular
        className="text-center"
      >
        {stateText}
      </Text>
    </View>
  );
}
