import type { TFunction } from 'i18next';

import type { Device, DeviceInput, DiscoveredDevice } from '@/api/generated';
import { suggestDeviceName } from '@/features/devices/suggestions';

export function getAddressKey({ serial, type, endpoint }: DiscoveredDevice): string {
  return `${serial}/${type}/${endpoint}`;
}

/** Returns the inputs that add `entries` to `zoneId`, numbered after the existing `devices`. */
export function buildDeviceInputs(
  entries: DiscoveredDevice[],
  zoneId: string,
  devices: Device[],
  t: TFunction,
): DeviceInput[] {
  const inputs: DeviceInput[] = [];
  for (const { serial, type, endpoint, gatewayId } of entries) {
    const name = suggestDeviceName({ type, zoneId }, [...devices, ...inputs], t);
    inputs.push({ serial, type, endpoint, gatewayId, zoneId, name });
  }
  return inputs;
}
