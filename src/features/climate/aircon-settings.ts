import type { AirconMode, FanMode, Zone } from '@/api/generated';
import type { AdjustableRange, ThemeColor } from '@/components/ui';

export type AirconSettings = Pick<Zone, 'setpointC' | 'airconMode' | 'fanMode'>;

export const SETPOINT_RANGE: AdjustableRange = {
  min: 16,
  max: 30,
  step: 1,
  hapticStep: 1,
  accessibilityStep: 1,
};

export const AIRCON_MODES: readonly AirconMode[] = ['cool', 'heat', 'dry', 'fan', 'auto'];
export const FAN_MODES: readonly FanMode[] = ['auto', 'low', 'medium', 'high'];

export const AIRCON_MODE_COLORS: Record<AirconMode, ThemeColor> = {
  cool: 'chart-blue',
  heat: 'heat',
  dry: 'chart-violet',
  fan: 'fan',
  auto: 'chart-lime',
};
