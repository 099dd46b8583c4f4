import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useZoneCameraLink } from '@/features/cameras/hooks/use-zone-camera-link';

type ViewCameraButtonProps = { siteId: string; zoneId: string; className: string };

/** Renders nothing for a zone without a camera. */
export function ViewCameraButton({ siteId, zoneId, className }: ViewCameraButtonProps) {
  const { t } = useTranslation();
  const { cameraCount, openCameras } = useZoneCameraLink(siteId, zoneId);

  if (cameraCount === 0) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon="cctv"
      label={t('alerts.viewCamera')}
      onPress={openCameras}
      className={className}
    />
  );
}
