import type { Zone } from '@/api/generated';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';

const STATES_BY_PRIORITY = ['online', 'offline', 'pending'] as const;

export type SensorType = 'lux' | 'pir';
type SensorStatus = (typeof STATES_BY_PRIORITY)[number] | 'missing';

/** Returns the combined status of the zone's sensors of `type`, or undefined until devices load. */
export function useSensorStatus(zone: Zone, type: SensorType): SensorStatus | undefined {
  const { data: devices } = useZoneDevices(zone.siteId, zone.id);
  if (!devices) {
    return undefined;
  }
  const states = devices.filter((device) => device.type === type).map(({ state }) => state);
  return STATES_BY_PRIORITY.find((state) => states.includes(state)) ?? 'missing';
}
