import type { Device } from '@/api/generated';
import { DeviceImage, ListRow } from '@/components/ui';
import { useZone } from '@/features/zones/hooks/use-zones';

export function CameraRow({ camera, onPress }: { camera: Device; onPress: () => void }) {
  const { data: zone } = useZone(camera.siteId, camera.zoneId);

  return (
    <ListRow
      leading={<DeviceImage type="camera" size={40} />}
      title={camera.name}
      subtitle={zone?.name}
      onPress={onPress}
    />
  );
}
