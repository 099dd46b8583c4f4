import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createDecimalSchema } from '@/features/energy-policy/decimal-input';

const TEMPERATURE_RANGE_C = { min: -100, max: 200 };
const MAX_DELAY_MINUTES = 240;
/** Twice the alert's hysteresis, less a tolerance for floating-point subtraction. */
const MIN_SPAN_C = 2 - 1e-6;

export function createLimitsSchema(t: TFunction) {
  const temperatureError = t('deviceDetail.limits.invalidTemperature', TEMPERATURE_RANGE_C);
  const delayError = t('deviceDetail.limits.invalidDelay', { max: MAX_DELAY_MINUTES });
  const temperatureSchema = z
    .string()
    .overwrite((text) => text.replace(/[-−–]\s*/, '-'))
    .pipe(createDecimalSchema(t))
    .pipe(
      z
        .number(temperatureError)
        .min(TEMPERATURE_RANGE_C.min, temperatureError)
        .max(TEMPERATURE_RANGE_C.max, temperatureError),
    );

  return z
    .object({
      minTempC: temperatureSchema,
      maxTempC: temperatureSchema,
      tempDelayMin: createDecimalSchema(t)
        .transform((minutes) => minutes ?? 0)
        .pipe(z.int(delayError).min(0, delayError).max(MAX_DELAY_MINUTES, delayError)),
    })
    .refine(({ minTempC, maxTempC }) => maxTempC - minTempC >= MIN_SPAN_C, {
      path: ['maxTempC'],
      message: t('errors.codes.temp_range_too_narrow'),
    });
}
