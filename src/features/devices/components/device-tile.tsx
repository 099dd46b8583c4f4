import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { Device } from '@/api/generated';
import { Card, DeviceImage, Text } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { DEVICE_TYPE_REGISTRY, getTileTarget } from '@/features/devices/device-types';
import { useDeviceStateText } from '@/features/devices/hooks/use-device-state-text';

function TileContent({ device }: { device: Device }) {
  const stateText = useDeviceStateText(device);
  const isOnline = device.state === 'online';

  return (
    <View className="p-3">
      <View className={cn('mb-2 -ml-1.5', !isOnline && 'opacity-50')}>
        <DeviceImage
          type={device.type}
          size={56}
          isOn={isOnline && device.lastReading.on === true}
        />
      </View>
      <Text variant="label" numberOfLines={2}>
        {device.name}
      </Text>
      <Text variant="caption" color="muted" isTabular>
        {stateText}
      </Text>
    </View>
  );
}

type DeviceTileProps = { device: Device; onOpen: (device: Device) => void };

export const DeviceTile = memo(function DeviceTile({ device, onOpen }: DeviceTileProps) {
  const { t } = useTranslation();
  const { TileControl } = DEVICE_TYPE_REGISTRY[device.type];
  const isOnline = device.state === 'online';

  return (
    <Card role="listitem" variant={isOnline ? 'tile' : 'dashed'} className="min-h-33 grow p-0">
      <Pressable
        role="button"
        accessibilityHint={t(`devices.tileHints.${getTileTarget(device)}`)}
        onPress={() => onOpen(device)}
        className="grow active:opacity-70"
      >
        <TileContent device={device} />
      </Pressable>
      {/* A sibling of the button, because a screen reader cannot focus a nested control. */}
      <View className="absolute top-3 right-3">
        {isOnline && TileControl && <TileControl device={device} />}
        {device.state === 'pending' && <StatusBadge status="pending" />}
      </View>
    </Card>
  );
});
