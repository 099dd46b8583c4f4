import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { Badge, type Tone } from '@/components/ui';
import type { GatewayStatus } from '@/features/devices/gateway-status';

type HardwareStatus = Device['state'] | GatewayStatus;

const STATUS_TONES: Record<HardwareStatus, Tone> = {
  pending: 'info',
  waiting: 'info',
  online: 'success',
  offline: 'warning',
  removed: 'neutral',
};

export function StatusBadge({ status }: { status: HardwareStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`devices.states.${status}`)} />;
}
