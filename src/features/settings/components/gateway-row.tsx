import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Gateway } from '@/api/generated';
import { DeviceImage, ListRow } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { getGatewayStatus } from '@/features/devices/gateway-status';
import { formatElapsedTime, useNow } from '@/lib/time';

function describeGateway(gateway: Gateway, now: number, t: TFunction): string {
  const { lastSeenAt, status, deviceCount, firmware } = gateway;
  if (lastSeenAt === null) {
    return t('settings.gateways.waiting');
  }
  if (status === 'offline') {
    return t('settings.gateways.lastSeen', { duration: formatElapsedTime(lastSeenAt, now, t) });
  }
  return t('settings.gateways.summary', { count: deviceCount, firmware });
}

export function GatewayRow({ gateway }: { gateway: Gateway }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <ListRow
      leading={<DeviceImage type="gateway" size={40} />}
      title={gateway.name}
      subtitle={describeGateway(gateway, now, t)}
      trailing={<StatusBadge status={getGatewayStatus(gateway)} />}
    />
  );
}
