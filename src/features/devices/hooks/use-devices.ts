import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Device } from '@/api/generated';
import { listDevicesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useDevices(siteId: string): UseQueryResult<Device[]> {
  return useQuery(listDevicesOptions({ path: { siteId } }));
}

export function useZoneDevices(siteId: string, zoneId: string): UseQueryResult<Device[]> {
  return useQuery({
    ...listDevicesOptions({ path: { siteId } }),
    select: (devices) => devices.filter((device) => device.zoneId === zoneId),
  });
}
