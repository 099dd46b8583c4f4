import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { ClosedDay } from '@/api/generated';
import {
  createClosedDayMutation,
  deleteClosedDayMutation,
  listClosedDaysOptions,
  updateClosedDayMutation,
} from '@/api/generated/@tanstack/react-query.gen';

export function useClosedDays(siteId: string) {
  return useQuery(listClosedDaysOptions({ path: { siteId } }));
}

export function useZoneClosedDays(siteId: string, zoneId: string) {
  return useQuery({
    ...listClosedDaysOptions({ path: { siteId } }),
    select: (closedDays) => closedDays.filter(({ zoneIds }) => zoneIds.includes(zoneId)),
  });
}

export function useClosedDayMutations(siteId: string) {
  const queryClient = useQueryClient();
  const listOptions = listClosedDaysOptions({ path: { siteId } });

  function storeClosedDay(saved: ClosedDay) {
    updateList(queryClient, listOptions, (cached) => mergeEntities(cached, [saved]));
  }

  function removeClosedDay(closedDayId: string) {
    updateList(queryClient, listOptions, (cached) => cached.filter(({ id }) => id !== closedDayId));
  }

  return {
    createClosedDay: useMutation({ ...createClosedDayMutation(), onSuccess: storeClosedDay }),
    updateClosedDay: useMutation({ ...updateClosedDayMutation(), onSuccess: storeClosedDay }),
    deleteClosedDay: useMutation({
      ...deleteClosedDayMutation(),
      onSuccess: (_data, { path }) => removeClosedDay(path.closedDayId),
    }),
  };
}
