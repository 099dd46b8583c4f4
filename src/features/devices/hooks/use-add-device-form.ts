import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { storeDevices } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Device, DeviceType, Gateway } from '@/api/generated';
import { addDeviceMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useAppForm } from '@/components/ui';
import { createDeviceSchema, type DeviceFormValues } from '@/features/devices/schemas';
import { suggestDeviceName, suggestGatewayId } from '@/features/devices/suggestions';

export type AddDeviceFormOptions = {
  siteId: string;
  zoneId?: string;
  type?: DeviceType;
  gatewayId?: string;
  scannedSerial: string | null;
  devices: Device[];
  gateways: Gateway[];
  onAdded: (device: Device) => void;
};

export function useAddDeviceForm({
  siteId,
  zoneId = '',
  type = 'light',
  gatewayId,
  scannedSerial,
  devices,
  gateways,
  onAdded,
}: AddDeviceFormOptions) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const addDevice = useMutation({
    ...addDeviceMutation(),
    onSuccess: (device) => storeDevices(queryClient, siteId, [device]),
  });
  // Computed once, so that live events do not change the values of an open form.
  const [defaultValues] = useState<DeviceFormValues>(() => ({
    serial: scannedSerial ?? '',
    type,
    name: suggestDeviceName({ type, zoneId }, devices, t),
    zoneId,
    gatewayId: gatewayId ?? suggestGatewayId(zoneId, devices, gateways),
    streamUrl: '',
  }));
  const schema = createDeviceSchema(t);

  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: {
      // The name follows the type and zone until the user edits it.
      onChange: ({ formApi }) => {
        if (!formApi.getFieldMeta('name')?.isDirty) {
          const name = suggestDeviceName(formApi.state.values, devices, t);
          formApi.setFieldValue('name', name, { dontUpdateMeta: true, dontRunListeners: true });
        }
      },
    },
    onSubmit: async ({ value, formApi }) => {
      try {
        const request = { path: { siteId }, body: schema.parse(value) };
        await addDevice.mutateAsync(request, { onSuccess: onAdded });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
}
