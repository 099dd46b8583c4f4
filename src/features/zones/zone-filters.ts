import type { Zone } from '@/api/generated';

export const ZONE_FILTERS = ['all', 'lit', 'occupied', 'offline'] as const;

export type ZoneFilter = (typeof ZONE_FILTERS)[number];

export function isZoneLit(zone: Zone): boolean {
  return zone.lights.onCount > 0;
}

/** Returns whether every device is offline, as during a gateway outage. */
export function isZoneOffline({ deviceCount, offlineDeviceCount }: Zone): boolean {
  return deviceCount > 0 && offlineDeviceCount === deviceCount;
}

const PREDICATES: Record<ZoneFilter, (zone: Zone) => boolean> = {
  all: () => true,
  lit: isZoneLit,
  occupied: (zone) => zone.occupancy === 'occupied',
  offline: (zone) => zone.offlineDeviceCount > 0,
};

export function filterZones(zones: Zone[], filter: ZoneFilter): Zone[] {
  return zones.filter(PREDICATES[filter]);
}

/** Returns `zoneIds` unchanged while `zones` has not loaded. */
export function omitDeletedZoneIds(
  zoneIds: string[],
  zones: readonly Zone[] | undefined,
): string[] {
  return zones ? zoneIds.filter((zoneId) => zones.some(({ id }) => id === zoneId)) : zoneIds;
}
