import type { Device } from '@/api/generated';
import { useDeviceLightControl } from '@/features/devices/hooks/use-device-light-control';
import { LightSwitch } from '@/features/zones/components/light-controls';

export function DevicePowerButton({ device }: { device: Device }) {
  const control = useDeviceLightControl(device);
  return <LightSwitch label={device.name} control={control} />;
}
