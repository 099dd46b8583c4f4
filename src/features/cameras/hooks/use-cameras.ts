import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Device } from '@/api/generated';
import { listDevicesOptions } from '@/api/generated/@tanstack/react-query.gen';

/** Selects the cameras of `zoneId`: none if it is null, and the whole site's if it is omitted. */
export function useZoneCameras(siteId: string, zoneId?: string | null): UseQueryResult<Device[]> {
  return useQuery({
    ...listDevicesOptions({ path: { siteId } }),
    select: (devices) =>
      devices.filter(
        (device) => device.type === 'camera' && (zoneId === undefined || device.zoneId === zoneId),
      ),
  });
}
