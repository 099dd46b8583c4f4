import type { Device, Scene } from '@/api/generated';

/** Returns the scenes that set at least one device of the zone `zoneId`. */
export function filterZoneScenes(scenes: Scene[], devices: Device[], zoneId: string): Scene[] {
  const deviceIds = new Set(
    devices.filter((device) => device.zoneId === zoneId).map(({ id }) => id),
  );
  return scenes.filter(({ actions }) => actions.some(({ deviceId }) => deviceIds.has(deviceId)));
}
