import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/generated';
import { DeviceImage, IconTile, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useZoneCameras } from '@/features/cameras/hooks/use-cameras';
import { useDevice } from '@/features/device-detail/hooks/use-device';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { useZones } from '@/features/zones/hooks/use-zones';

export function AlertLinks({ alert }: { alert: Alert }) {
  const { siteId, zoneId, deviceId, gatewayId, kind } = alert;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zone = useZones(siteId).data?.find(({ id }) => id === zoneId);
  const { data: cameras = [] } = useZoneCameras(siteId, zoneId);
  const { data: device } = useDevice(siteId, deviceId);
  const gateway = useGateways(siteId).data?.find(({ id }) => id === gatewayId);
  const hasDoorLog = kind === 'door_forced' || kind === 'intrusion';

  function openDoorLog() {
    const doorId = kind === 'door_forced' ? deviceId : null;
    navigation.navigate('AccessHistory', { siteId, deviceId: doorId ?? undefined });
  }

  if (!zone && !device && !hasDoorLog && !gateway) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('alerts.detail.links')} />
      <ListGroup>
        {device && (
          <ListRow
            leading={<DeviceImage type={device.type} size={40} />}
            title={device.name}
            subtitle={t('deviceDetail.title')}
            onPress={() => navigation.navigate('DeviceDetail', { siteId, deviceId: device.id })}
          />
        )}
        {zone && (
          <ListRow
            leading={<IconTile icon="view-grid-outline" tone="success" />}
            title={zone.name}
            subtitle={t('alerts.detail.zone')}
            onPress={() => navigation.navigate('ZoneDetail', { siteId, zoneId: zone.id })}
          />
        )}
        {cameras.map((camera) => (
          <ListRow
            key={camera.id}
            leading={<IconTile icon="cctv" tone="info" />}
            title={camera.name}
            subtitle={t('alerts.detail.liveView')}
            onPress={() => navigation.navigate('CameraView', { siteId, deviceId: camera.id })}
          />
        ))}
        {hasDoorLog && (
          <ListRow
            leading={<IconTile icon="door-closed-lock" tone="secondary" />}
            title={t('alerts.detail.doorLog')}
            onPress={openDoorLog}
          />
        )}
        {gateway && (
          <ListRow
            leading={<DeviceImage type="gateway" size={40} />}
            title={gateway.name}
            subtitle={t('devices.form.gateway')}
            onPress={() => navigation.navigate('GatewayDetail', { siteId, gatewayId: gateway.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
