import type { TFunction } from 'i18next';
import { z } from 'zod';

import { getGrantStatus, type GrantTerms } from '@/features/grants/grant-terms';
import { PRESETS } from '@/features/grants/presets';
import { createTimeWindowSchema } from '@/lib/time-window';

export function createGrantSchema(utcOffsetMinutes: number, t: TFunction) {
  const isExpired = (terms: GrantTerms) =>
    getGrantStatus(terms, utcOffsetMinutes, Date.now()) === 'expired';

  return (
    createTimeWindowSchema(t)
      .safeExtend({
        deviceIds: z.array(z.string()).min(1, t('grants.form.doorsRequired')),
        preset: z.enum(PRESETS),
        validFrom: z.string().nullable(),
        validUntil: z.string().nullable(),
        validOnClosedDays: z.boolean(),
        disarmZoneIds: z.array(z.string()),
      })
      // The `singleDay` preset has no `validUntil` field, so its expiry is reported on the end time.
      .refine((values) => values.preset !== 'singleDay' || !isExpired(values), {
        path: ['to'],
        error: t('grants.form.endPassed'),
      })
      .refine((values) => values.preset === 'singleDay' || !isExpired(values), {
        path: ['validUntil'],
        error: t('grants.form.lastDayPassed'),
      })
  );
}

export type GrantFormValues = z.infer<ReturnType<typeof createGrantSchema>>;
