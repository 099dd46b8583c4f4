import type { TFunction } from 'i18next';

import { getErrorParams, hasErrorCode } from '@/api/errors';
import { formatTarget } from '@/features/schedules/schedule-target';
import { ZONE_MODES } from '@/features/zones/zone-modes';
import { formatWeekday } from '@/lib/time';
import { formatTimeRange } from '@/lib/time-window';

/** Describes the other schedule of a `schedule_conflict` error. Returns null for any other error. */
export function formatConflict(
  error: unknown,
  scope: 'sameZone' | 'otherZone',
  t: TFunction,
): string | null {
  if (!hasErrorCode(error, 'schedule_conflict')) {
    return null;
  }
  const { zoneName, day, start = '', end = '', targetMode, sceneName } = getErrorParams(error);
  const mode = ZONE_MODES.find((candidate) => candidate === targetMode) ?? null;

  return t(`schedules.conflict.${scope}`, {
    zone: zoneName,
    target: formatTarget(mode, sceneName, t),
    day: formatWeekday(Number(day), 'long'),
    times: formatTimeRange({ from: start, to: end, endsNextDay: end <= start }, t),
  });
}
