import { useEffect } from 'react';

import { useDoors } from '@/features/access/hooks/use-doors';
import { getNextAccessChangeTime } from '@/features/occupant/door-access';
import { useNowSelector } from '@/lib/time';

const REFETCH_INTERVAL_MS = 10_000;

/**
 * Like `useDoors`, but refetches when a time window starts or ends. The refetch repeats until the
 * response changes, because the phone's clock may be ahead of the server's.
 */
export function usePermittedDoors(siteId: string): ReturnType<typeof useDoors> {
  const doorsQuery = useDoors(siteId);
  const { data: doors = [], refetch } = doorsQuery;
  const changeTime = getNextAccessChangeTime(doors);
  const attemptNumber = useNowSelector((now) =>
    Math.max(0, Math.ceil((now - changeTime) / REFETCH_INTERVAL_MS)),
  );

  useEffect(() => {
    if (attemptNumber > 0) {
      void refetch({ cancelRefetch: false });
    }
  }, [attemptNumber, refetch]);

  return doorsQuery;
}
