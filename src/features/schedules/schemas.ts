import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ClosedMode } from '@/api/generated';
import { createNameSchema } from '@/features/sites/name-schema';
import { ZONE_MODES } from '@/features/zones/zone-modes';
import { createTimeWindowSchema } from '@/lib/time-window';

export const TARGET_TYPES = ['mode', 'scene'] as const;
export const CLOSED_MODES: ClosedMode[] = ['off', 'antitheft'];

export function createScheduleSchema(t: TFunction) {
  return createTimeWindowSchema(t)
    .safeExtend({
      targetType: z.enum(TARGET_TYPES),
      targetMode: z.enum(ZONE_MODES),
      sceneId: z.string(),
      enabled: z.boolean(),
    })
    .refine(({ targetType, sceneId }) => targetType === 'mode' || sceneId !== '', {
      path: ['sceneId'],
      error: t('schedules.form.sceneRequired'),
    });
}

export type ScheduleFormValues = z.infer<ReturnType<typeof createScheduleSchema>>;

export function createCopySchema(t: TFunction) {
  return z.object({ zoneIds: z.array(z.string()).min(1, t('schedules.zonesRequired')) });
}

export function createClosedDaySchema(today: string, t: TFunction) {
  return z
    .object({
      name: createNameSchema(t),
      firstDate: z.string(),
      lastDate: z.string(),
      mode: z.enum(CLOSED_MODES),
      zoneIds: z.array(z.string()),
    })
    .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
      path: ['lastDate'],
      error: t('errors.codes.last_day_before_first'),
    })
    .refine(({ lastDate }) => lastDate >= today, {
      path: ['lastDate'],
      error: t('schedules.closedDays.form.lastDatePassed'),
    });
}
