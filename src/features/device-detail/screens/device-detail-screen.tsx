import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Device, Zone } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  ListGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  showToast,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { DeviceFacts } from '@/features/device-detail/components/device-facts';
import { HistoryCard } from '@/features/device-detail/components/history-card';
import { PairingCard } from '@/features/device-detail/components/pairing-card';
import { RemoveDeviceButton } from '@/features/device-detail/components/remove-device-button';
import { SettingRow } from '@/features/device-detail/components/setting-row';
import { DEVICE_PAGES } from '@/features/device-detail/device-pages';
import { useDevice } from '@/features/device-detail/hooks/use-device';
import { OfflineDeviceBanner } from '@/features/devices/components/offline-device-banner';
import { useZones } from '@/features/zones/hooks/use-zones';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function DeviceContent({ device, zones }: { device: Device; zones: Zone[] }) {
  const { t } = useTranslation();
  const { Section, seriesKind, settings } = DEVICE_PAGES[device.type];
  const isPending = device.state === 'pending';

  return (
    <>
      {isPending ? <PairingCard device={device} /> : <Section device={device} />}
      {device.state === 'offline' && <OfflineDeviceBanner device={device} />}
      {seriesKind && !isPending && <HistoryCard deviceId={device.id} kind={seriesKind} />}
      <SectionHeader title={t('deviceDetail.settings')} />
      <ListGroup>
        {settings.map((buildSetting, index) => (
          <SettingRow
            key={index}
            deviceId={device.id}
            setting={buildSetting({ device, zones, t })}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('deviceDetail.facts.title')} />
      <DeviceFacts device={device} />
      <RemoveDeviceButton device={device} />
    </>
  );
}

export function DeviceDetailScreen({ navigation, route }: RootScreenProps<'DeviceDetail'>) {
  const { siteId, deviceId } = route.params;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const deviceQuery = useDevice(siteId, deviceId);
  const { data: zones = [] } = useZones(siteId);
  const device = deviceQuery.data;
  // A cached list may predate the device, so its absence counts only once no fetch is in flight.
  const isRemoved = device === null && !deviceQuery.isFetching;

  useFocusEffect(
    useCallback(() => {
      if (isRemoved) {
        showToast({ title: t('deviceDetail.remove.done') });
        navigation.goBack();
      }
    }, [isRemoved, navigation, t]),
  );

  const skeleton = (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="h-64 rounded-card" />
    </SkeletonGroup>
  );

  return (
    <Screen>
      <ScreenHeader
        title={device?.name ?? t('deviceDetail.title')}
        subtitle={zones.find(({ id }) => id === device?.zoneId)?.name}
        onBack={navigation.goBack}
      />
      <ScreenScrollView key={deviceId} refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <QueryView query={deviceQuery} skeleton={skeleton}>
          {() => (device ? <DeviceContent device={device} zones={zones} /> : skeleton)}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
