import { useNavigation } from '@react-navigation/native';

import { useZoneCameras } from '@/features/cameras/hooks/use-cameras';

type ZoneCameraLink = { cameraCount: number; openCameras: () => void };

/** `openCameras` opens the zone's only camera, or else the list of its cameras. */
export function useZoneCameraLink(siteId: string, zoneId: string): ZoneCameraLink {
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

  return { cameraCount: cameras.length, openCameras };
}
