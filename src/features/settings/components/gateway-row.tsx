import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Gateway } from '@/api/generated';
import { DeviceImage, ListRow } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { getGatewayStatus } from '@/features/devices/gateway-status';
import { useDevices } from '@/features/devices/hooks/use-devices';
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

export function GatewayRow({ gateway, onPress }: { gateway: Gateway; onPress: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  // Live events update the device list, but not `gateway.deviceCount`.
  const { data: devices } = useDevices(gateway.siteId);
  const deviceCount =
    devices?.filter(({ gatewayId }) => gatewayId === gateway.id).length ?? gateway.deviceCount;

  return (
    <ListRow
      leading={<DeviceImage type="gateway" size={40} />}
      title={gateway.name}
      subtitle={describeGateway({ ...gateway, deviceCount }, now, t)}
      trailing={<StatusBadge status={getGatewayStatus(gateway)} />}
      onPress={onPress}
    />
  );
}
