import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Device } from '@/api/generated';
import { listDevicesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useCanManageSite } from '@/features/sites/hooks/use-site';

export function useDevices(siteId: string): UseQueryResult<Device[]> {
  return useQuery(listDevicesOptions({ path: { siteId } }));
}

export function useZoneDevices(siteId: string, zoneId: string): UseQueryResult<Device[]> {
  const canManageSite = useCanManageSite(siteId);
  return useQuery({
    ...listDevicesOptions({ path: { siteId } }),
    enabled: canManageSite,
    select: (devices) => devices.filter((device) => device.zoneId === zoneId),
  });
}
