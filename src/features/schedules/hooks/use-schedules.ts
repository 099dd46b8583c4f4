import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { Schedule } from '@/api/generated';
import {
  copyScheduleMutation,
  createScheduleMutation,
  deleteScheduleMutation,
  listSchedulesOptions,
  updateScheduleMutation,
} from '@/api/generated/@tanstack/react-query.gen';

export function useSchedules(siteId: string) {
  return useQuery(listSchedulesOptions({ path: { siteId } }));
}

/** Selects one zone's schedules from the site's list, ordered by start time. */
export function useZoneSchedules(siteId: string, zoneId: string) {
  return useQuery({
    ...listSchedulesOptions({ path: { siteId } }),
    select: (schedules) =>
      schedules
        .filter((schedule) => schedule.zoneId === zoneId)
        .sort((first, second) => first.start.localeCompare(second.start)),
  });
}

export function useScheduleMutations(siteId: string) {
  const queryClient = useQueryClient();
  const listOptions = listSchedulesOptions({ path: { siteId } });

  function storeSchedules(saved: Schedule | Schedule[]) {
    updateList(queryClient, listOptions, (cached) => mergeEntities(cached, [saved].flat()));
  }

  function removeSchedule(scheduleId: string) {
    updateList(queryClient, listOptions, (cached) => cached.filter(({ id }) => id !== scheduleId));
  }

  return {
    createSchedule: useMutation({ ...createScheduleMutation(), onSuccess: storeSchedules }),
    updateSchedule: useMutation({ ...updateScheduleMutation(), onSuccess: storeSchedules }),
    copySchedule: useMutation({ ...copyScheduleMutation(), onSuccess: storeSchedules }),
    deleteSchedule: useMutation({
      ...deleteScheduleMutation(),
      onSuccess: (_data, { path }) => removeSchedule(path.scheduleId),
    }),
  };
}
