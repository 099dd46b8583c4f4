import type { TFunction } from 'i18next';

import type { Device, Gateway } from '@/api/generated';

/** Returns the name numbered after the count of `siblings`, skipping names that are in use. */
function suggestName(siblings: { name: string }[], formatName: (number: number) => string): string {
  const usedNames = new Set(siblings.map(({ name }) => name));
  let number = siblings.length + 1;
  while (usedNames.has(formatName(number))) {
    number += 1;
  }
  return formatName(number);
}

export function suggestGatewayName(gateways: Gateway[], t: TFunction): string {
  return suggestName(gateways, (number) => t('devices.names.gateway', { number }));
}

export function suggestDeviceName(
  { type, zoneId }: Pick<Device, 'type' | 'zoneId'>,
  devices: Pick<Device, 'type' | 'zoneId' | 'name'>[],
  t: TFunction,
): string {
  const siblings = devices.filter((device) => device.type === type && device.zoneId === zoneId);
  return suggestName(siblings, (number) => t(`devices.names.${type}`, { number }));
}

/** Prefers the gateway that already serves `zoneId`, then one that is online. */
export function suggestGatewayId(zoneId: string, devices: Device[], gateways: Gateway[]): string {
  const zoneDevice = devices.find((device) => device.zoneId === zoneId);
  const gateway = gateways.find(({ status }) => status === 'online') ?? gateways[0];
  return zoneDevice?.gatewayId ?? gateway?.id ?? '';
}
