import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Card, DeviceImage, SectionHeader, Skeleton, Text } from '@/components/ui';
import { DeviceTile } from '@/features/devices/components/device-tile';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';
import { useCanManageSite } from '@/features/sites/hooks/use-site';
import { useIsOnline } from '@/lib/connection';

type DeviceGridProps = { siteId: string; zoneId: string };

function DeviceGridSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-row gap-3">
      <Skeleton className="h-33 flex-1 rounded-tile" />
      <Skeleton className="h-33 flex-1 rounded-tile" />
    </View>
  );
}

function EmptyDeviceGrid() {
  const { t } = useTranslation();
  return (
    <Card variant="dashed" className="items-center gap-1 p-5">
      <View className="flex-row gap-2 pb-1">
        <DeviceImage type="pir" size={56} />
        <DeviceImage type="light" size={56} />
        <DeviceImage type="aircon" size={56} />
      </View>
      <Text variant="label">{t('devices.empty.title')}</Text>
      <Text variant="caption" color="muted" className="text-center">
        {t('devices.empty.message')}
      </Text>
    </Card>
  );
}

function DeviceTiles({ siteId, zoneId }: DeviceGridProps) {
  const devicesQuery = useZoneDevices(siteId, zoneId);
  return (
    <QueryView query={devicesQuery} skeleton={<DeviceGridSkeleton />}>
      {(devices) =>
        devices.length === 0 ? (
          <EmptyDeviceGrid />
        ) : (
          <View role="list" className="-m-1.5 flex-row flex-wrap">
            {devices.map((device) => (
              <View key={device.id} className="w-1/2 p-1.5">
                <DeviceTile device={device} />
              </View>
            ))}
          </View>
        )
      }
    </QueryView>
  );
}

/** The devices of a zone. Renders and requests nothing for an occupant. */
export function DeviceGrid({ siteId, zoneId }: DeviceGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManageSite = useCanManageSite(siteId);

  if (!canManageSite) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeader
        size="large"
        title={t('devices.title')}
        action={{
          label: t('devices.device.add'),
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('AddDevice', { siteId, zoneId }),
        }}
      />
      <DeviceTiles siteId={siteId} zoneId={zoneId} />
    </View>
  );
}
