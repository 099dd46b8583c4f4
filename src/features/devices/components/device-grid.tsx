import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { Device } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import {
  Card,
  DeviceImage,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
  useContentPadding,
} from '@/components/ui';
import { DeviceControlSheet } from '@/features/devices/components/device-control-sheet';
import { DeviceTile } from '@/features/devices/components/device-tile';
import { OfflineGatewayBanner } from '@/features/devices/components/offline-gateway-banner';
import { getTileTarget } from '@/features/devices/device-types';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';
import { useIsOnline } from '@/lib/connection';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const COLUMN_COUNT = 2;

type DeviceGridProps = { siteId: string; zoneId: string; header: ReactNode };

function DeviceGridSkeleton() {
  return (
    <SkeletonGroup className="flex-row gap-3">
      <Skeleton className="h-33 flex-1 rounded-tile" />
      <Skeleton className="h-33 flex-1 rounded-tile" />
    </SkeletonGroup>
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

/** A screen's scrolling content: `header`, then a zone's devices in a virtualised grid. */
export function DeviceGrid({ siteId, zoneId, header }: DeviceGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const devicesQuery = useZoneDevices(siteId, zoneId);
  // `deviceId` outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ deviceId?: string; isOpen: boolean }>({ isOpen: false });
  const selectedDevice = devicesQuery.data?.find((device) => device.id === sheet.deviceId);
  const openDevice = useCallback(
    (device: Device) => {
      const target = getTileTarget(device);
      if (target === 'controls') {
        setSheet({ deviceId: device.id, isOpen: true });
      } else {
        navigation.navigate(target === 'liveView' ? 'CameraView' : 'DeviceDetail', {
          siteId,
          deviceId: device.id,
        });
      }
    },
    [navigation, siteId],
  );
  // FlashList re-renders every mounted cell when `renderItem` changes identity.
  const renderDevice = useCallback(
    ({ item, index }: ListRenderItemInfo<Device>) => (
      <View className={cn('grow pb-3', index % COLUMN_COUNT === 0 ? 'pr-1.5' : 'pl-1.5')}>
        <DeviceTile device={item} onOpen={openDevice} />
      </View>
    ),
    [openDevice],
  );

  const addAction = {
    label: t('devices.device.add'),
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('AddDevice', { siteId, zoneId }),
  };

  return (
    <>
      <FlashList
        data={devicesQuery.data}
        numColumns={COLUMN_COUNT}
        keyExtractor={(device) => device.id}
        getItemType={(device) => device.type}
        renderItem={renderDevice}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <OfflineGatewayBanner siteId={siteId} devices={devicesQuery.data ?? []} />
            {header}
            <SectionHeader size="large" title={t('devices.title')} action={addAction} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={devicesQuery} skeleton={<DeviceGridSkeleton />}>
            {() => <EmptyDeviceGrid />}
          </QueryView>
        }
        // Anchoring to a tile would move the header's controls whenever its height changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        {...refreshProps}
      />
      {selectedDevice && (
        <DeviceControlSheet
          device={selectedDevice}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
