import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { DEVICE_TYPE_REGISTRY } from '@/features/devices/device-types';
import { getPairingStatus } from '@/features/devices/pairing';
import { formatElapsedTime, useNowSelector } from '@/lib/time';

function describeDeviceState(device: Device, now: number, t: TFunction): string {
  if (device.state === 'offline') {
    return t('devices.offlineFor', { duration: formatElapsedTime(device.stateChangedAt, now, t) });
  }
  if (device.state === 'pending') {
    return getPairingStatus(device, now) === 'active'
      ? t('devices.awaitingGateway')
      : t('devices.pairingTimedOut');
  }
  const { describeState } = DEVICE_TYPE_REGISTRY[device.type];
  return describeState(device.lastReading, t) ?? t('devices.states.online');
}

/** Returns a device's state line, with its offline duration kept current. */
export function useDeviceStateText(device: Device): string {
  const { t } = useTranslation();
  return useNowSelector((now) => describeDeviceState(device, now, t));
}
