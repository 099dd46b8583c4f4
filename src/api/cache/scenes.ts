import type { QueryClient } from '@tanstack/react-query';

import { isCommandSettled } from '@/api/cache/commands';
import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { Command, Scene } from '@/api/generated';
import {
  listSceneRunsOptions,
  listScenesOptions,
  listScenesQueryKey,
  listSchedulesOptions,
} from '@/api/generated/@tanstack/react-query.gen';

const RECENT_RUN_COUNT = 10;

export function invalidateScenes(queryClient: QueryClient, siteId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listScenesQueryKey({ path: { siteId } }) });
}

export function storeScene(queryClient: QueryClient, scene: Scene): void {
  updateList(queryClient, listScenesOptions({ path: { siteId: scene.siteId } }), (cached) =>
    mergeEntities(cached, [scene]),
  );
}

/** Removes a scene together with the schedules that run it. */
export function removeScene(queryClient: QueryClient, siteId: string, sceneId: string): void {
  updateList(queryClient, listScenesOptions({ path: { siteId } }), (scenes) =>
    scenes.filter((scene) => scene.id !== sceneId),
  );
  updateList(queryClient, listSchedulesOptions({ path: { siteId } }), (schedules) =>
    schedules.filter((schedule) => schedule.sceneId !== sceneId),
  );
}

/** A run has no revision, but the number of its settled commands only increases. */
function countSettledCommands(run: Command): number {
  return [run, ...run.results].filter(isCommandSettled).length;
}

/** Stores a `scene` command in the recent runs, newest first. Ignores other commands. */
export function storeSceneRun(queryClient: QueryClient, command: Command): void {
  if (command.action !== 'scene') {
    return;
  }
  updateList(queryClient, listSceneRunsOptions({ path: { siteId: command.siteId } }), (runs) => {
    const cachedRun = runs.find(({ id }) => id === command.id);
    if (cachedRun && countSettledCommands(cachedRun) > countSettledCommands(command)) {
      return runs;
    }
    return mergeEntities(runs, [command])
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
      .slice(0, RECENT_RUN_COUNT);
  });
}
