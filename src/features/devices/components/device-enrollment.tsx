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
import { playSuccessHaptic } from '@/lib/haptics';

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
  const { step, showScanner, showForm } = useEnrollment();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const addedDevices = addedIds.flatMap((id) => devices.find((device) => device.id === id) ?? []);
  const latestDevice = addedDevices.at(0);
  const latestGateway = gateways.find(({ id }) => id === latestDevice?.gatewayId);
  const zoneId = latestDevice?.zoneId ?? formProps.zoneId;

  function handleAdded({ id }: Device) {
    playSuccessHaptic();
    setAddedIds((ids) => [id, ...ids]);
    showScanner();
  }

  return (
    <>
      <SerialScanner
        kind="device"
        camera={camera}
        isPaused={step.name !== 'scanning'}
        onSerial={showForm}
        onTypeSerial={() => showForm(null)}
      >
        {latestGateway?.status === 'offline' && (
          <Banner message={t('devices.device.gatewayOffline')} />
        )}
        {latestDevice && <AddedDeviceList devices={addedDevices} />}
        <ListGroup>
          <ListRow
            leading={<DeviceImage type="gateway" size={48} />}
            title={t('devices.discovered.title')}
            subtitle={t('devices.discovered.hint')}
            onPress={() => navigation.navigate('DiscoveredDevices', { siteId, zoneId })}
          />
        </ListGroup>
      </SerialScanner>
      {step.name === 'editing' && (
        <DeviceFormSheet
          {...formProps}
          zoneId={zoneId}
          type={latestDevice?.type ?? formProps.type}
          gatewayId={latestGateway?.id}
          scannedSerial={step.scannedSerial}
          onAdded={handleAdded}
          onClose={showScanner}
        />
      )}
    </>
  );
}
