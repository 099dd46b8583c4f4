import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device } from '@/api/generated';
import { Badge, ListGroup, ListRow, Text } from '@/components/ui';
import { useAlertAge } from '@/features/alerts/hooks/use-alert-age';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { useNumberFormatters } from '@/lib/number-format';

/** The server's threshold for a low-battery alert. */
const LOW_BATTERY_PERCENT = 15;

function FactValue({ text }: { text: string }) {
  return (
    <View className="max-w-2/3">
      <Text selectable color="muted" className="text-right">
        {text}
      </Text>
    </View>
  );
}

function LastSeenValue({ timestamp }: { timestamp: string }) {
  return <FactValue text={useAlertAge(timestamp)} />;
}

function BatteryValue({ batteryPercent }: { batteryPercent: number }) {
  const { t } = useTranslation();
  const percent = useNumberFormatters().formatPercent(batteryPercent);

  return batteryPercent <= LOW_BATTERY_PERCENT ? (
    <Badge
      tone="warning"
      icon="battery-low"
      label={t('deviceDetail.facts.lowBattery', { percent })}
    />
  ) : (
    <FactValue text={percent} />
  );
}

export function DeviceFacts({ device }: { device: Device }) {
  const { siteId, gatewayId, lastSeenAt } = device;
  const { batteryPercent } = device.lastReading;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gateway = useGateways(siteId).data?.find(({ id }) => id === gatewayId);

  return (
    <ListGroup>
      <ListRow
        title={t('deviceDetail.facts.status')}
        trailing={<StatusBadge status={device.state} />}
      />
      {lastSeenAt !== null && (
        <ListRow
          title={t('deviceDetail.facts.lastSeen')}
          trailing={<LastSeenValue timestamp={lastSeenAt} />}
        />
      )}
      {batteryPercent !== undefined && (
        <ListRow
          title={t('deviceDetail.facts.battery')}
          trailing={<BatteryValue batteryPercent={batteryPercent} />}
        />
      )}
      <ListRow title={t('devices.form.serial')} trailing={<FactValue text={device.serial} />} />
      {gateway && (
        <ListRow
          title={t('devices.form.gateway')}
          subtitle={gateway.name}
          onPress={() => navigation.navigate('GatewayDetail', { siteId, gatewayId })}
        />
      )}
    </ListGroup>
  );
}
