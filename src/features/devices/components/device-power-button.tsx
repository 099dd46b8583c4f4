import type { Device } from '@/api/generated';
import { PowerButton } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';

export function DevicePowerButton({ device }: { device: Device }) {
  const { sendCommand, isPending, isDisabled } = useCommand();
  const isOn = device.lastReading.on === true;

  return (
    <PowerButton
      label={device.name}
      isOn={isOn}
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={() => sendCommand({ deviceId: device.id, action: isOn ? 'off' : 'on' })}
    />
  );
}
