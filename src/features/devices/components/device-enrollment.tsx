import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device, DeviceType, Gateway } from '@/api/generated';
import { Banner, DeviceImage, ListGroup, ListRow } from '@/components/ui';
import { AddedDeviceList } from '@/features/devices/components/added-device-list';
import { DeviceFormSheet } from '@/features/devices/components/device-form-sheet';
import { SerialScanner } from '@/features/devices/components/serial-scanner';
import type { Camera } from '@/features/devices/hooks/use-camera';
import { useEnrollment } from '@/features/devices/hooks/use-enrollment';

type DeviceEnrollmentProps = {
  siteId: string;
  zoneId?: string;
  type?: DeviceType;
  camera: Camera;
  devices: Device[];
  gateways: Gateway[];
};

export function DeviceEnrollment({ camera, ...formProps }: DeviceEnrollmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteId, devices, gateways } = formProps;
  const { draft, lastAddedId, openForm, closeForm, handleAdded } = useEnrollment();
  // Also counts the devices that were added from "Found by the gateway".
  const [initialIds] = useState(() => new Set(devices.map(({ id }) => id)));
  const latestDevice = devices.find(({ id }) => id === lastAddedId);
  const addedDevices = devices
    .filter(({ id }) => !initialIds.has(id))
    .sort((first, second) => Number(second === latestDevice) - Number(first === latestDevice));
  const latestGateway = gateways.find(({ id }) => id === latestDevice?.gatewayId);
  const zoneId = latestDevice?.zoneId ?? formProps.zoneId;

  return (
    <>
      <SerialScanner
        kind="device"
        camera={camera}
        isPaused={draft !== null}
        onSerial={openForm}
        onTypeSerial={() => openForm(null)}
      >
        {latestGateway?.status === 'offline' && (
          <Banner message={t('devices.device.gatewayOffline')} />
        )}
        {addedDevices.length > 0 && <AddedDeviceList devices={addedDevices} />}
        <ListGroup>
          <ListRow
            leading={<DeviceImage type="gateway" size={48} />}
            title={t('devices.discovered.title')}
            subtitle={t('devices.discovered.hint')}
            onPress={() => navigation.navigate('DiscoveredDevices', { siteId, zoneId })}
          />
        </ListGroup>
      </SerialScanner>
      {draft && (
        <DeviceFormSheet
          {...formProps}
          zoneId={zoneId}
          type={latestDevice?.type ?? formProps.type}
          gatewayId={latestGateway?.id}
          scannedSerial={draft.scannedSerial}
          onAdded={handleAdded}
          onClose={closeForm}
        />
      )}
    </>
  );
}
