import type { TFunction } from 'i18next';

import type { Scene, Schedule, ZoneMode } from '@/api/generated';

export function findScheduleScene(schedule: Schedule, scenes: readonly Scene[]): Scene | undefined {
  return scenes.find((scene) => scene.id === schedule.sceneId);
}

/** Names `mode`, or else the scene. `sceneName` is undefined until the scenes have loaded. */
export function formatTarget(
  mode: ZoneMode | null,
  sceneName: string | undefined,
  t: TFunction,
): string {
  if (mode) {
    return t(`zones.modes.${mode}`);
  }
  return sceneName ? t('schedules.sceneTarget', { name: sceneName }) : t('schedules.scene');
}

export function formatScheduleTarget(
  schedule: Schedule,
  scenes: readonly Scene[],
  t: TFunction,
): string {
  return formatTarget(schedule.targetMode, findScheduleScene(schedule, scenes)?.name, t);
}
