import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Gateway } from '@/api/generated';
import { Card, DeviceImage, Text } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { getGatewayStatus } from '@/features/devices/gateway-status';
import { formatElapsedTime, useNow } from '@/lib/time';

function PropertyRow({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-3 border-t border-divider py-3"
    >
      <Text color="muted">{label}</Text>
      <Text selectable variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function GatewayStatusCard({ gateway }: { gateway: Gateway }) {
  const { t } = useTranslation();
  const now = useNow();
  const lastSeenText = gateway.lastSeenAt
    ? t('settings.gateway.elapsed', { duration: formatElapsedTime(gateway.lastSeenAt, now, t) })
    : t('settings.gateway.never');

  return (
    <Card className="pb-1">
      <View className="items-center gap-2 pb-4">
        <DeviceImage type="gateway" size={112} />
        <View>
          <StatusBadge status={getGatewayStatus(gateway)} />
        </View>
      </View>
      <PropertyRow label={t('settings.gateway.lastSeen')} value={lastSeenText} />
      <PropertyRow
        label={t('settings.gateway.firmware')}
        value={gateway.firmware || t('settings.gateway.unknown')}
      />
      <PropertyRow label={t('settings.gateway.serial')} value={gateway.serial} />
    </Card>
  );
}
