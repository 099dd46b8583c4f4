import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  DeviceImage,
  EmptyState,
  IconButton,
  ListGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { CameraRow } from '@/features/cameras/components/camera-row';
import { LiveView } from '@/features/cameras/components/live-view';
import { ZoneAlertBanner } from '@/features/cameras/components/zone-alert-banner';
import { useZoneCameras } from '@/features/cameras/hooks/use-cameras';
import { ZoneCard } from '@/features/zones/components/zone-card';
import { useZones } from '@/features/zones/hooks/use-zones';
import type { RootScreenProps } from '@/lib/navigation';

const MAX_OTHER_CAMERA_COUNT = 6;

function CameraSection({ camera }: { camera: Device | undefined }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  return camera ? (
    <>
      <LiveView key={camera.streamUrl} streamUrl={camera.streamUrl} isActive={isFocused} />
      <ZoneAlertBanner siteId={camera.siteId} zoneId={camera.zoneId} />
    </>
  ) : (
    <EmptyState
      artwork={<DeviceImage type="camera" size={120} />}
      title={t('cameras.removed.title')}
      message={t('cameras.removed.message')}
    />
  );
}

export function CameraViewScreen({ navigation, route }: RootScreenProps<'CameraView'>) {
  const { t } = useTranslation();
  const { siteId, deviceId } = route.params;
  const camerasQuery = useZoneCameras(siteId);
  const camera = camerasQuery.data?.find(({ id }) => id === deviceId);
  const otherCameras = camerasQuery.data?.filter(({ id }) => id !== deviceId) ?? [];
  const zone = useZones(siteId).data?.find(({ id }) => id === camera?.zoneId);

  const showAllAction = {
    label: t('cameras.showAll'),
    onPress: () => navigation.navigate('Cameras', { siteId }, { pop: true }),
  };

  return (
    <Screen>
      <ScreenHeader
        title={camera?.name ?? t('devices.types.camera')}
        subtitle={zone?.name}
        onBack={navigation.goBack}
        action={
          camera && (
            <IconButton
              icon="dots-horizontal"
              label={t('cameras.settings')}
              onPress={() => navigation.navigate('DeviceDetail', { siteId, deviceId })}
            />
          )
        }
      />
      {/* `key` resets the scroll position when another camera is selected. */}
      <ScreenScrollView key={deviceId}>
        <OfflineBanner />
        <QueryView
          query={camerasQuery}
          skeleton={
            <SkeletonGroup>
              <Skeleton className="aspect-[1.6] rounded-card" />
            </SkeletonGroup>
          }
        >
          {() => <CameraSection camera={camera} />}
        </QueryView>
        {zone && (
          <ZoneCard
            zone={zone}
            onOpen={() => navigation.navigate('ZoneDetail', { siteId, zoneId: zone.id })}
          />
        )}
        {otherCameras.length > 0 && (
          <>
            <SectionHeader
              title={t('cameras.others')}
              action={otherCameras.length > MAX_OTHER_CAMERA_COUNT ? showAllAction : undefined}
            />
            <ListGroup>
              {otherCameras.slice(0, MAX_OTHER_CAMERA_COUNT).map((otherCamera) => (
                <CameraRow
                  key={otherCamera.id}
                  camera={otherCamera}
                  onPress={() => navigation.setParams({ deviceId: otherCamera.id })}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
