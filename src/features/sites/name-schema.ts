import type { TFunction } from 'i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

export function createOptionalNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, t('sites.form.nameTooLong', { limit: MAX_NAME_LENGTH }));
}

/** The name of a person, a site or anything in a site. */
export function createNameSchema(t: TFunction): z.ZodString {
  return createOptionalNameSchema(t).min(1, t('sites.form.nameRequired'));
}
