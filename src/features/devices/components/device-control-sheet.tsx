import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { Button, Sheet } from '@/components/ui';
import { OfflineDeviceBanner } from '@/features/devices/components/offline-device-banner';
import { DEVICE_TYPE_REGISTRY } from '@/features/devices/device-types';
import { useDeviceStateText } from '@/features/devices/hooks/use-device-state-text';

type DeviceControlSheetProps = { device: Device; isOpen: boolean; onClose: () => void };

export function DeviceControlSheet({ device, isOpen, onClose }: DeviceControlSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stateText = useDeviceStateText(device);
  const { ControlPanel } = DEVICE_TYPE_REGISTRY[device.type];

  function openDetails() {
    onClose();
    navigation.navigate('DeviceDetail', { siteId: device.siteId, deviceId: device.id });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={device.name} subtitle={stateText}>
      <OfflineBanner />
      {device.state === 'offline' && <OfflineDeviceBanner device={device} />}
      {ControlPanel && <ControlPanel key={device.id} device={device} />}
      <Button
        variant="secondary"
        icon="cog-outline"
        label={t('devices.device.details')}
        onPress={openDetails}
      />
    </Sheet>
  );
}
