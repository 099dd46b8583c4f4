import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isCommandSettled } from '@/api/cache';
import type { Command, Scene } from '@/api/generated';
import { listSceneRunsOptions, listScenesOptions } from '@/api/generated/@tanstack/react-query.gen';

const RUN_POLL_INTERVAL_MS = 5000;

export function useScenes(siteId: string): UseQueryResult<Scene[]> {
  return useQuery(listScenesOptions({ path: { siteId } }));
}

/** Returns the latest runs, newest first. An unsettled run is polled in case its event is lost. */
export function useSceneRuns(siteId: string): UseQueryResult<Command[]> {
  return useQuery({
    ...listSceneRunsOptions({ path: { siteId } }),
    refetchInterval: ({ state: { data: runs = [] } }) =>
      runs.every(isCommandSettled) ? false : RUN_POLL_INTERVAL_MS,
  });
}
