import type { Zone } from '@/api/generated';
import { useDebouncedDraft } from '@/components/ui';
import type { AirconSettings } from '@/features/climate/aircon-settings';
import { useCommand } from '@/features/commands/hooks/use-command';

/** Controls a zone's air-con. `settings` and `isOn` include the changes that are not confirmed. */
export function useAirconControl(zone: Zone) {
  const { sendCommand, pendingCommand, isPending, isDisabled } = useCommand();
  const { draft, stageChanges, commitChanges } = useDebouncedDraft<AirconSettings>((value) =>
    sendCommand({ zoneId: zone.id, action: 'setpoint', value }),
  );
  const power = useCommand();
  const { setpointC, airconMode, fanMode } = { ...zone, ...pendingCommand?.value, ...draft };

  function switchPower(isOn: boolean) {
    power.sendCommand({
      zoneId: zone.id,
      action: isOn ? 'on' : 'off',
      value: { deviceType: 'aircon' },
    });
  }

  return {
    settings: { setpointC, airconMode, fanMode },
    isOn: power.pendingCommand ? power.pendingCommand.action === 'on' : zone.aircon.onCount > 0,
    isPending: isPending || power.isPending,
    isDisabled: isDisabled || power.isDisabled,
    stageChanges,
    commitChanges,
    switchPower,
  };
}
