import { SETPOINT_RANGE } from '@/features/climate/aircon-settings';
import type { SetpointLimits } from '@/features/climate/setpoint-limits';
import { useSite } from '@/features/sites/hooks/use-site';

const DEFAULT_LIMITS: SetpointLimits = {
  minCoolingSetpointC: SETPOINT_RANGE.min,
  maxHeatingSetpointC: SETPOINT_RANGE.max,
};

export function useSetpointLimits(siteId: string): SetpointLimits {
  return useSite(siteId).data?.energyPolicy ?? DEFAULT_LIMITS;
}
