import { clamp } from 'react-native-reanimated';

import type { AirconMode, EnergyPolicy } from '@/api/generated';
import type { AdjustableRange } from '@/components/ui';
import { type AirconSettings, SETPOINT_RANGE } from '@/features/climate/aircon-settings';

export type SetpointLimits = Pick<EnergyPolicy, 'minCoolingSetpointC' | 'maxHeatingSetpointC'>;

/** The cooling limit applies in every `airconMode` except heat, as on the server. */
export function getSetpointRange(airconMode: AirconMode, limits: SetpointLimits): AdjustableRange {
  return airconMode === 'heat'
    ? { ...SETPOINT_RANGE, max: limits.maxHeatingSetpointC }
    : { ...SETPOINT_RANGE, min: limits.minCoolingSetpointC };
}

export function clampSetpoint(
  { setpointC, airconMode }: Omit<AirconSettings, 'fanMode'>,
  limits: SetpointLimits,
): number {
  const { min, max } = getSetpointRange(airconMode, limits);
  return clamp(setpointC, min, max);
}
