import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { storeDevices } from '@/api/cache';
import type { Device } from '@/api/generated';
import {
  listDevicesOptions,
  removeDeviceMutation,
  updateDeviceMutation,
} from '@/api/generated/@tanstack/react-query.gen';

/** Selects one device from the site's list, or null if the list does not contain it. */
export function useDevice(siteId: string, deviceId: string | null) {
  return useQuery({
    ...listDevicesOptions({ path: { siteId } }),
    select: (devices) => devices.find(({ id }) => id === deviceId) ?? null,
  });
}

export function useUpdateDevice() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateDeviceMutation(),
    onSuccess: (device) => storeDevices(queryClient, device.siteId, [device]),
  });
}

export function useRemoveDevice(device: Device) {
  const queryClient = useQueryClient();
  const removedDevice: Device = { ...device, state: 'removed', revision: device.revision + 1 };
  return useMutation({
    ...removeDeviceMutation(),
    onSuccess: () => storeDevices(queryClient, device.siteId, [removedDevice]),
  });
}
