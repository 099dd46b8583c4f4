import type { Alert } from '@/api/generated';
import { IconTile } from '@/components/ui';
import { ALERT_KIND_STYLES } from '@/features/alerts/alert-kinds';

const SOLID_TONES = { danger: 'alarm', warning: 'caution' } as const;

export function AlertIcon({ alert }: { alert: Alert }) {
  const { icon, tone } = ALERT_KIND_STYLES[alert.kind];

  if (alert.state === 'cleared') {
    return <IconTile icon={alert.kind === 'offline' ? 'cloud-check-outline' : icon} />;
  }
  return <IconTile icon={icon} tone={alert.state === 'open' ? SOLID_TONES[tone] : tone} />;
}
