import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { Banner, Button, Sheet } from '@/components/ui';
import { DeviceFields } from '@/features/devices/components/device-fields';
import {
  type AddDeviceFormOptions,
  useAddDeviceForm,
} from '@/features/devices/hooks/use-add-device-form';
import { DEVICE_SERIAL_LISTENERS, SERIAL_INPUT_PROPS } from '@/features/devices/serial-input-props';
import { KEY_MASK_CHARACTER, normalizeSerial } from '@/features/devices/serials';
import { useIsOnline } from '@/lib/connection';

type DeviceFormSheetProps = AddDeviceFormOptions & { onClose: () => void };

export function DeviceFormSheet({ onClose, ...formOptions }: DeviceFormSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { siteId, scannedSerial, devices, gateways } = formOptions;
  const form = useAddDeviceForm(formOptions);
  const { values, isDefaultValue, isSubmitting } = useStore(form.store, (state) => state);
  const serial = normalizeSerial(values.serial);
  const hasMaskedKey = values.serial.includes(KEY_MASK_CHARACTER);
  const gateway = gateways.find(({ id }) => id === values.gatewayId);
  // Not an error: a multi-sensor is added once for each of its types.
  const knownDevices = devices.filter((device) => device.serial === serial);
  const duplicateDevice = knownDevices.find(({ type }) => type === values.type);
  const knownDevice = duplicateDevice ?? knownDevices.at(0);

  return (
    <Sheet
      isOpen
      isDirty={!isDefaultValue}
      onClose={onClose}
      title={t(scannedSerial ? 'devices.device.found' : 'devices.device.details')}
      subtitle={[scannedSerial, gateway?.name].filter(Boolean).join(' · ')}
      footer={
        <form.AppForm>
          <FormErrorBanner form={form} />
          {duplicateDevice && !isSubmitting ? (
            <Button label={t('devices.device.scanNext')} onPress={onClose} />
          ) : (
            <form.SubmitButton label={t('devices.device.addAndScanNext')} isDisabled={!isOnline} />
          )}
        </form.AppForm>
      }
    >
      <OfflineBanner />
      {scannedSerial === null && (
        <form.AppField name="serial" listeners={DEVICE_SERIAL_LISTENERS}>
          {(field) => (
            <field.TextField
              label={t('devices.form.serial')}
              placeholder={t('devices.device.serialPlaceholder')}
              hint={hasMaskedKey ? t('devices.form.keyMasked') : undefined}
              {...SERIAL_INPUT_PROPS}
            />
          )}
        </form.AppField>
      )}
      {knownDevice && !isSubmitting && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('devices.device.alreadyAdded', { name: knownDevice.name })}
        />
      )}
      <DeviceFields form={form} siteId={siteId} gateways={gateways} />
    </Sheet>
  );
}
