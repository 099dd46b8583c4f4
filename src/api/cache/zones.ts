import type { QueryClient } from '@tanstack/react-query';

import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { Zone } from '@/api/generated';
import { listDevicesOptions, listZonesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function storeZones(queryClient: QueryClient, siteId: string, zones: Zone[]): void {
  updateList(queryClient, listZonesOptions({ path: { siteId } }), (cached) =>
    mergeEntities(cached, zones),
  );
}

/** Removes a zone together with its devices. */
export function removeZone(queryClient: QueryClient, siteId: string, zoneId: string): void {
  updateList(queryClient, listZonesOptions({ path: { siteId } }), (zones) =>
    zones.filter((zone) => zone.id !== zoneId),
  );
  updateList(queryClient, listDevicesOptions({ path: { siteId } }), (devices) =>
    devices.filter((device) => device.zoneId !== zoneId),
  );
}
