import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  DeviceImage,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
  useContentPadding,
} from '@/components/ui';
import { CameraCard } from '@/features/cameras/components/camera-card';
import { useZoneCameras } from '@/features/cameras/hooks/use-cameras';
import { useSite } from '@/features/sites/hooks/use-site';
import { useZones } from '@/features/zones/hooks/use-zones';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function CameraListSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-62 rounded-card" />
      <Skeleton className="h-62 rounded-card" />
    </SkeletonGroup>
  );
}

export function CamerasScreen({ navigation, route }: RootScreenProps<'Cameras'>) {
  const { t } = useTranslation();
  const { siteId, zoneId } = route.params;
  const isOnline = useIsOnline();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const { data: site } = useSite(siteId);
  const zone = useZones(siteId).data?.find(({ id }) => id === zoneId);
  const camerasQuery = useZoneCameras(siteId, zoneId);
  const cameras = camerasQuery.data ?? [];

  const addAction = {
    label: t('cameras.add'),
    icon: 'plus',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('AddDevice', { siteId, zoneId, type: 'camera' }),
  } as const;

  return (
    <Screen>
      <ScreenHeader
        title={t('cameras.title')}
        subtitle={(zone ?? site)?.name}
        onBack={navigation.goBack}
        action={cameras.length > 0 && <IconButton {...addAction} />}
      />
      {cameras.length === 0 ? (
        <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
          <OfflineBanner />
          <QueryView query={camerasQuery} skeleton={<CameraListSkeleton />}>
            {() => (
              <EmptyState
                artwork={<DeviceImage type="camera" size={160} />}
                title={t('cameras.empty.title')}
                message={t('cameras.empty.message')}
                action={addAction}
              />
            )}
          </QueryView>
        </ScreenScrollView>
      ) : (
        <FlashList
          data={cameras}
          keyExtractor={(camera) => camera.id}
          renderItem={({ item }) => (
            <View className="pb-3">
              <CameraCard
                camera={item}
                onPress={() => navigation.navigate('CameraView', { siteId, deviceId: item.id })}
              />
            </View>
          )}
          ListHeaderComponent={<OfflineBanner className="mb-3" />}
          contentContainerStyle={contentPadding}
          {...refreshProps}
        />
      )}
    </Screen>
  );
}
