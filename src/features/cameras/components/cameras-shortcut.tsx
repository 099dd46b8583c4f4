import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { useZoneCameras } from '@/features/cameras/hooks/use-cameras';

/** A full-width row that opens the zone's only camera, or its list. Hidden without a camera. */
export function CamerasShortcut({ zone: { siteId, id: zoneId } }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cameras = [] } = useZoneCameras(siteId, zoneId);
  const onlyCamera = cameras.length === 1 ? cameras[0] : undefined;

  function openCameras() {
    if (onlyCamera) {
      navigation.navigate('CameraView', { siteId, deviceId: onlyCamera.id });
    } else {
      navigation.navigate('Cameras', { siteId, zoneId });
    }
  }

  if (cameras.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="cctv" tone="info" />}
        title={t('cameras.watchLive')}
        subtitle={t('cameras.count', { count: cameras.length })}
        onPress={openCameras}
      />
    </ListGroup>
  );
}
