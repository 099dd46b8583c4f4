import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { EnergyPolicy, MeterUse } from '@/api/generated';
import { SETPOINT_RANGE } from '@/features/climate/aircon-settings';
import { createDecimalSchema, formatDecimalInput } from '@/features/energy-policy/decimal-input';

const BASELINE_RANGE = { min: 0.1, max: 10_000_000 };
const TARIFF_RANGE = { min: 0, max: 1_000_000 };
export const TARIFF_FRACTION_DIGITS = 6;
const LIGHT_LEVEL_RANGE = { min: 30, max: 100, step: 5 };

export const POLICY_LIMITS = [
  { name: 'maxLightLevel', range: LIGHT_LEVEL_RANGE, unlimitedValue: LIGHT_LEVEL_RANGE.max },
  { name: 'minCoolingSetpointC', range: SETPOINT_RANGE, unlimitedValue: SETPOINT_RANGE.min },
  { name: 'maxHeatingSetpointC', range: SETPOINT_RANGE, unlimitedValue: SETPOINT_RANGE.max },
] as const;

export type PolicyLimit = (typeof POLICY_LIMITS)[number];

export function formatLimit(limit: PolicyLimit, value: number, t: TFunction): string {
  return value === limit.unlimitedValue
    ? t('energyPolicy.limits.none')
    : t(`energyPolicy.limits.${limit.name}.value`, { value });
}

export function buildPolicyValues(policy: EnergyPolicy, defaultCurrency: string) {
  return {
    ...policy,
    baselineKwhPerDay: formatDecimalInput(policy.baselineKwhPerDay),
    tariffPerKwh: formatDecimalInput(policy.tariffPerKwh),
    currency: policy.currency || defaultCurrency,
  };
}

function createBoundedSchema({ min, max }: { min: number; max: number }, t: TFunction) {
  const message = t('energyPolicy.numbers.range', { min, max });
  return createDecimalSchema(t).pipe(
    z.number(message).min(min, message).max(max, message).nullable(),
  );
}

export function createPolicySchema(meters: MeterUse[], t: TFunction) {
  return z
    .object({
      baselineKwhPerDay: createBoundedSchema(BASELINE_RANGE, t),
      tariffPerKwh: createBoundedSchema(TARIFF_RANGE, t),
      currency: z.string(),
      subMeterIds: z
        .array(z.string())
        .refine(
          (ids) => meters.length === 0 || meters.some(({ id }) => !ids.includes(id)),
          t('energyPolicy.subMeters.mainMeterRequired'),
        ),
      maxLightLevel: z.number(),
      minCoolingSetpointC: z.number(),
      maxHeatingSetpointC: z.number(),
    })
    .refine(({ tariffPerKwh, currency }) => !tariffPerKwh || currency !== '', {
      path: ['currency'],
      message: t('energyPolicy.tariff.currencyRequired'),
    });
}
