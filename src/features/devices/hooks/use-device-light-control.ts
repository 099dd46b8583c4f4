import type { Device } from '@/api/generated';
import { type LightControl, useLightCommands } from '@/features/commands/hooks/use-light-commands';

/** The level of a light that is on and reports none. */
const FULL_LEVEL = 100;

export function useDeviceLightControl(device: Device): LightControl {
  const { on: isOn = false, level = FULL_LEVEL } = device.lastReading;
  const control = useLightCommands({ deviceId: device.id }, { isOn, level: isOn ? level : 0 });
  return { ...control, isDisabled: control.isDisabled || device.state !== 'online' };
}
