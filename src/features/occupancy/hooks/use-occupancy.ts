import { useQuery } from '@tanstack/react-query';

import {
  getZoneSuggestionsOptions,
  getZoneTimelineOptions,
} from '@/api/generated/@tanstack/react-query.gen';

const TODAY_REFETCH_INTERVAL_MS = 60_000;
const PAST_DAY_GC_TIME_MS = 5 * 60_000;

/** Without `date`, returns today's timeline, which is the only one polled and persisted. */
export function useZoneTimeline(zoneId: string, date?: string) {
  return useQuery({
    ...getZoneTimelineOptions({ path: { zoneId }, query: date ? { date } : undefined }),
    ...(date ? { gcTime: PAST_DAY_GC_TIME_MS } : { refetchInterval: TODAY_REFETCH_INTERVAL_MS }),
  });
}

/** Refetches on every mount, because the suggestions depend on the zone's schedules. */
export function useZoneSuggestions(zoneId: string) {
  return useQuery({ ...getZoneSuggestionsOptions({ path: { zoneId } }), staleTime: 0 });
}
