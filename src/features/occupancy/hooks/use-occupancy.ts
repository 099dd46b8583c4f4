import { useQuery } from '@tanstack/react-query';

import {
  getZoneSuggestionsOptions,
  getZoneTimelineOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { getPeriodOptions } from '@/api/period-options';

/** Without `date`, returns today's timeline, which is the only one polled and persisted. */
export function useZoneTimeline(zoneId: string, date?: string) {
  return useQuery({
    ...getZoneTimelineOptions({ path: { zoneId }, query: date ? { date } : undefined }),
    ...getPeriodOptions(date),
  });
}

/** Refetches on every mount, because the suggestions depend on the zone's schedules. */
export function useZoneSuggestions(zoneId: string) {
  return useQuery({ ...getZoneSuggestionsOptions({ path: { zoneId } }), staleTime: 0 });
}
