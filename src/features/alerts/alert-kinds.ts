import type { AlertKind } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';

/** Most urgent first. A kind's label is the translation `alerts.kinds.<kind>`. */
export const ALERT_KINDS = [
  'intrusion',
  'door_forced',
  'temp_range',
  'offline',
  'low_battery',
] as const satisfies AlertKind[];

export const ALERT_KIND_STYLES = {
  intrusion: { icon: 'motion-sensor', tone: 'danger' },
  door_forced: { icon: 'door-open', tone: 'danger' },
  temp_range: { icon: 'thermometer-alert', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  low_battery: { icon: 'battery-alert-variant-outline', tone: 'warning' },
} as const satisfies Record<AlertKind, { icon: IconName; tone: Tone }>;

/** The kinds that report a lasting fault, and clear when it ends. */
export const FAULT_KINDS: AlertKind[] = ['temp_range', 'offline', 'low_battery'];
