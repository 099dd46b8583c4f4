import { useMutation, useQueryClient } from '@tanstack/react-query';

import { removeZone, storeZones } from '@/api/cache';
import {
  createZoneMutation,
  deleteZoneMutation,
  listDevicesOptions,
  updateZoneMutation,
} from '@/api/generated/@tanstack/react-query.gen';

export function useCreateZone() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createZoneMutation(),
    onSuccess: (zone) => storeZones(queryClient, zone.siteId, [zone]),
  });
}

export function useUpdateZone() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateZoneMutation(),
    onSuccess: (zone) => storeZones(queryClient, zone.siteId, [zone]),
  });
}

export function useDeleteZone(siteId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteZoneMutation(),
    onSuccess: (_, { path, query }) => {
      removeZone(queryClient, siteId, path.zoneId);
      if (query?.moveDevicesTo) {
        void queryClient.invalidateQueries(listDevicesOptions({ path: { siteId } }));
      }
    },
  });
}
