import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { useZoneCameraLink } from '@/features/cameras/hooks/use-zone-camera-link';

/** Renders nothing for a zone without a camera. */
export function CamerasShortcut({ zone: { siteId, id: zoneId } }: { zone: Zone }) {
  const { t } = useTranslation();
  const { cameraCount, openCameras } = useZoneCameraLink(siteId, zoneId);

  if (cameraCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="cctv" tone="info" />}
        title={t('cameras.watchLive')}
        subtitle={t('cameras.count', { count: cameraCount })}
        onPress={openCameras}
      />
    </ListGroup>
  );
}
