import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { DeviceImage, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { useDeviceStateText } from '@/features/devices/hooks/use-device-state-text';

function AddedDeviceRow({ device }: { device: Device }) {
  const navigation = useNavigation();
  const stateText = useDeviceStateText(device);
  return (
    <ListRow
      leading={<DeviceImage type={device.type} size={48} />}
      title={device.name}
      subtitle={device.state === 'online' ? device.serial : stateText}
      trailing={<StatusBadge status={device.state} />}
      onPress={() =>
        navigation.navigate('DeviceDetail', { siteId: device.siteId, deviceId: device.id })
      }
    />
  );
}

export function AddedDeviceList({ devices }: { devices: Device[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        size="large"
        title={t('devices.addedCount', { count: devices.length })}
        action={{ label: t('devices.result.done'), onPress: navigation.goBack }}
      />
      <ListGroup>
        {devices.map((device) => (
          <AddedDeviceRow key={device.id} device={device} />
        ))}
      </ListGroup>
    </>
  );
}
