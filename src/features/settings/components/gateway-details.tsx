import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device, Gateway } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import {
  Button,
  Card,
  DeviceImage,
  ListItemFrame,
  ListRow,
  SectionHeader,
  Text,
  useContentPadding,
} from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { getGatewayStatus } from '@/features/devices/gateway-status';
import { useZoneNames } from '@/features/people/hooks/use-zone-names';
import { GatewayActions } from '@/features/settings/components/gateway-actions';
import { GatewayHelpCard } from '@/features/settings/components/gateway-help-card';
import { GatewayStatusCard } from '@/features/settings/components/gateway-status-card';
import { useIsOnline } from '@/lib/connection';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function GatewayDetails({ gateway, devices }: { gateway: Gateway; devices: Device[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { siteId } = gateway;
  const zoneNames = useZoneNames(siteId);
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const status = getGatewayStatus(gateway);

  return (
    <FlashList
      data={devices}
      keyExtractor={(device) => device.id}
      contentContainerStyle={contentPadding}
      // The header changes height with the status, which must not scroll the list.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <OfflineBanner />
          <GatewayStatusCard gateway={gateway} />
          {status !== 'online' && <GatewayHelpCard status={status} />}
          <GatewayActions gateway={gateway} devices={devices} />
          {devices.length > 0 && (
            <SectionHeader title={t('settings.gateway.devices', { count: devices.length })} />
          )}
        </View>
      }
      ListEmptyComponent={
        <Card variant="dashed" className="items-center gap-3 p-4">
          <Text color="muted" className="text-center">
            {t('settings.gateway.noDevices')}
          </Text>
          <Button
            size="small"
            icon="plus"
            label={t('devices.device.add')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('AddDevice', { siteId })}
          />
        </Card>
      }
      renderItem={({ item: device, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === devices.length - 1}>
          <ListRow
            leading={<DeviceImage type={device.type} size={40} />}
            title={device.name}
            subtitle={zoneNames?.[device.zoneId]}
            trailing={<StatusBadge status={device.state} />}
            onPress={() => navigation.navigate('DeviceDetail', { siteId, deviceId: device.id })}
          />
        </ListItemFrame>
      )}
    />
  );
}
