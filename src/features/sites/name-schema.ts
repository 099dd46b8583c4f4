import type { TFunction } from 'i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** The name of a site or of anything in it. */
export function createNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('sites.form.nameRequired'))
    .max(MAX_NAME_LENGTH, t('sites.form.nameTooLong', { limit: MAX_NAME_LENGTH }));
}
