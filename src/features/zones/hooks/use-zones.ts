import { useQuery } from '@tanstack/react-query';

import { listZonesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useZones(siteId: string) {
  return useQuery(listZonesOptions({ path: { siteId } }));
}

/** Selects one zone from the site's list. `data` is null if the list does not contain it. */
export function useZone(siteId: string, zoneId: string) {
  return useQuery({
    ...listZonesOptions({ path: { siteId } }),
    select: (zones) => zones.find((zone) => zone.id === zoneId) ?? null,
  });
}
