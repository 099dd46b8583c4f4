import type { QueryClient } from '@tanstack/react-query';

import {
  listClosedDaysQueryKey,
  listSchedulesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

/** Refetches a site's schedules and closed days. */
export async function invalidateSchedules(queryClient: QueryClient, siteId: string): Promise<void> {
  const path = { siteId };
  const queryKeys = [listSchedulesQueryKey({ path }), listClosedDaysQueryKey({ path })];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
