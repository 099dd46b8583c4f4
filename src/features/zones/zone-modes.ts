import type { ZoneMode } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';

/**
 * Each mode's appearance, in the order of the selector. Its translation keys are
 * `zones.modes.<mode>` and `zones.modeExplanations.<mode>`.
 */
export const MODE_APPEARANCES: Record<ZoneMode, { icon: IconName; tone: Tone }> = {
  auto: { icon: 'brightness-auto', tone: 'success' },
  manual: { icon: 'gesture-tap', tone: 'warning' },
  stealth: { icon: 'weather-night', tone: 'secondary' },
  antitheft: { icon: 'shield-lock-outline', tone: 'info' },
  off: { icon: 'power', tone: 'neutral' },
};

export const ZONE_MODES = Object.keys(MODE_APPEARANCES) as ZoneMode[];
