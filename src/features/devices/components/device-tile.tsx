import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device } from '@/api/generated';
import { Card, DeviceImage, Text } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { DEVICE_TYPE_REGISTRY } from '@/features/devices/device-types';
import { formatElapsedTime, useNow } from '@/lib/time';

function OfflineDuration({ since }: { since: string }) {
  const { t } = useTranslation();
  return t('devices.offlineFor', { duration: formatElapsedTime(since, useNow(), t) });
}

function DeviceStateText({ device }: { device: Device }) {
  const { t } = useTranslation();

  if (device.state === 'offline') {
    return <OfflineDuration since={device.stateChangedAt} />;
  }
  if (device.state === 'pending') {
    return t('devices.awaitingGateway');
  }
  const { describeState } = DEVICE_TYPE_REGISTRY[device.type];
  return describeState(device.lastReading, t) ?? t('devices.states.online');
}

export const DeviceTile = memo(function DeviceTile({ device }: { device: Device }) {
  const { TileControl } = DEVICE_TYPE_REGISTRY[device.type];
  const isOnline = device.state === 'online';

  return (
    <Card role="listitem" variant={isOnline ? 'tile' : 'dashed'} className="min-h-33 grow gap-2">
      <View className="-ml-1.5 flex-row items-start justify-between">
        <View className={isOnline ? undefined : 'opacity-50'}>
          <DeviceImage
            type={device.type}
            size={56}
            isOn={isOnline && device.lastReading.on === true}
          />
        </View>
        {isOnline && TileControl && <TileControl device={device} />}
        {device.state === 'pending' && <StatusBadge status="pending" />}
      </View>
      <View accessible>
        <Text variant="label" numberOfLines={2}>
          {device.name}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          <DeviceStateText device={device} />
        </Text>
      </View>
    </Card>
  );
});
