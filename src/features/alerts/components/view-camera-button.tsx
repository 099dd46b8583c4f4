import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useZoneCameras } from '@/features/cameras/hooks/use-cameras';

type ViewCameraButtonProps = { siteId: string; zoneId: string; className: string };

/** Opens the zone's only camera, or the list of its cameras. Renders nothing if it has none. */
export function ViewCameraButton({ siteId, zoneId, className }: ViewCameraButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [camera, ...otherCameras] = useZoneCameras(siteId, zoneId).data ?? [];

  if (!camera) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon="cctv"
      label={t('alerts.viewCamera')}
      onPress={() =>
        otherCameras.length > 0
          ? navigation.navigate('Cameras', { siteId, zoneId })
          : navigation.navigate('CameraView', { siteId, deviceId: camera.id })
      }
      className={className}
    />
  );
}
