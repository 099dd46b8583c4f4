import { useIsFocused } from '@react-navigation/native';

import type { Device } from '@/api/generated';
import { LiveView } from '@/features/cameras/components/live-view';

export function CameraSection({ device }: { device: Device }) {
  const isFocused = useIsFocused();
  return <LiveView key={device.streamUrl} streamUrl={device.streamUrl} isActive={isFocused} />;
}
