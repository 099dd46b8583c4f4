import type { Zone } from '@/api/generated';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';

/** When true, the lights' state is unknown, although `zone.lights` counts them as off. */
export function useIsEveryLightOffline(zone: Zone): boolean {
  const { data: devices = [] } = useZoneDevices(zone.siteId, zone.id);
  const offlineLights = devices.filter(
    ({ type, state }) => type === 'light' && state === 'offline',
  );
  return offlineLights.length > 0 && offlineLights.length >= zone.lights.count;
}
