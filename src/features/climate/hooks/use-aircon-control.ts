import { useMemo } from 'react';

import type { Zone } from '@/api/generated';
import { useDebouncedDraft } from '@/components/ui';
import type { AirconSettings } from '@/features/climate/aircon-settings';
import { useSetpointLimits } from '@/features/climate/hooks/use-setpoint-limits';
import { clampSetpoint, getSetpointRange } from '@/features/climate/setpoint-limits';
import { useCommand } from '@/features/commands/hooks/use-command';

/** Controls a zone's air-con. `settings` and `isOn` include the changes that are not confirmed. */
export function useAirconControl(zone: Zone) {
  const { sendCommand, pendingCommand, isPending, isDisabled } = useCommand();
  const { draft, stageChanges, commitChanges } = useDebouncedDraft<AirconSettings>((value) =>
    sendCommand({ zoneId: zone.id, action: 'setpoint', value }),
  );
  const power = useCommand();
  const { setpointC, airconMode, fanMode } = { ...zone, ...pendingCommand?.value, ...draft };
  const limits = useSetpointLimits(zone.siteId);
  const range = useMemo(() => getSetpointRange(airconMode, limits), [airconMode, limits]);

  /** Also sends a setpoint if the current one is outside the new mode's range. */
  function commitClampedChanges(changes: Partial<AirconSettings>) {
    const requested = { setpointC, airconMode, ...changes };
    const clampedC = clampSetpoint(requested, limits);
    commitChanges(clampedC === requested.setpointC ? changes : { ...changes, setpointC: clampedC });
  }

  function switchPower(isOn: boolean) {
    power.sendCommand({
      zoneId: zone.id,
      action: isOn ? 'on' : 'off',
      value: { deviceType: 'aircon' },
    });
  }

  return {
    settings: { setpointC, airconMode, fanMode },
    range,
    isOn: power.pendingCommand ? power.pendingCommand.action === 'on' : zone.aircon.onCount > 0,
    isPending: isPending || power.isPending,
    isDisabled: isDisabled || power.isDisabled,
    stageChanges,
    commitChanges: commitClampedChanges,
    switchPower,
  };
}
