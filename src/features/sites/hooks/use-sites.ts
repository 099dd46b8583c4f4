import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Site } from '@/api/generated';
import { listSitesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useIsOnline } from '@/lib/connection';

const SUMMARY_POLL_INTERVAL_MS = 15_000;

/** No socket event carries `Site.summary`, so it is polled while the calling screen has focus. */
export function useSites(): UseQueryResult<Site[]> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return useQuery({
    ...listSitesOptions(),
    subscribed: isFocused,
    refetchOnMount: 'always',
    refetchInterval: isOnline && SUMMARY_POLL_INTERVAL_MS,
  });
}
