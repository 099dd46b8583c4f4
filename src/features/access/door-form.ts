import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Door } from '@/api/generated';
import { createNameSchema } from '@/features/sites/name-schema';

const UNLOCK_SECONDS_RANGE = { min: 1, max: 60 };

/** `accuracyMeters` is known only for a position that was just measured. */
export type DoorPosition = { lat: number; lng: number; accuracyMeters: number | null };

type DoorFormValues = { name: string; unlockSeconds: string; position: DoorPosition | null };

export function getDoorFormValues({ name, unlockSeconds, lat, lng }: Door): DoorFormValues {
  const position = lat === null || lng === null ? null : { lat, lng, accuracyMeters: null };
  return { name, unlockSeconds: String(unlockSeconds), position };
}

/** Parses the form's values into the body of `updateDoor`. */
export function createDoorSchema(t: TFunction) {
  const { min, max } = UNLOCK_SECONDS_RANGE;
  const message = t('access.settings.unlockSecondsRange', { min, max });

  return z
    .object({
      name: createNameSchema(t),
      unlockSeconds: z
        .string()
        .transform((text) => Number(text.replace(',', '.')))
        .pipe(z.int(message).min(min, message).max(max, message)),
      position: z.custom<DoorPosition | null>(),
    })
    .transform(({ position, ...fields }) => ({
      ...fields,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    }));
}
