import { useTranslation } from 'react-i18next';

import type { Device, DeviceType, Gateway } from '@/api/generated';
import { DeviceImage } from '@/components/ui';
import { DeviceFormSheet } from '@/features/devices/components/device-form-sheet';
import { EnrollmentResultSheet } from '@/features/devices/components/enrollment-result-sheet';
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

function getProgress(device: Device, gateways: Gateway[]): 'ready' | 'joining' | 'gatewayOffline' {
  if (device.state === 'online') {
    return 'ready';
  }
  const gateway = gateways.find(({ id }) => id === device.gatewayId);
  return gateway?.status === 'online' ? 'joining' : 'gatewayOffline';
}

export function DeviceEnrollment({ camera, ...formProps }: DeviceEnrollmentProps) {
  const { t } = useTranslation();
  const { devices, gateways } = formProps;
  const { step, showScanner, showForm, showResult } = useEnrollment();
  const addedDevice = step.name === 'added' && devices.find(({ id }) => id === step.id);

  return (
    <>
      <SerialScanner
        kind="device"
        camera={camera}
        isPaused={step.name !== 'scanning'}
        onSerial={showForm}
        onTypeSerial={() => showForm(null)}
      />
      {step.name === 'editing' && (
        <DeviceFormSheet
          scannedSerial={step.scannedSerial}
          onAdded={showResult}
          onClose={showScanner}
          {...formProps}
        />
      )}
      {addedDevice && (
        <EnrollmentResultSheet
          title={t('devices.device.added')}
          name={addedDevice.name}
          image={
            <DeviceImage type={addedDevice.type} size={96} isOn={addedDevice.state === 'online'} />
          }
          status={addedDevice.state}
          message={t(`devices.device.${getProgress(addedDevice, gateways)}`)}
          onAddAnother={showScanner}
        />
      )}
    </>
  );
}
