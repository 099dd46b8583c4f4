import {
  type CommandRequest,
  useCommand,
  usePendingCommands,
} from '@/features/commands/hooks/use-command';
import { useIsOnline } from '@/lib/connection';

const LIGHT_ACTIONS: CommandRequest['action'][] = ['on', 'off', 'dim'];

type LightTarget = Pick<CommandRequest, 'zoneId' | 'deviceId'>;
type LightState = { isOn: boolean; level: number };

export type LightControl = LightState & {
  isDimming: boolean;
  isSwitching: boolean;
  isPending: boolean;
  isDisabled: boolean;
  setLevel: (level: number) => void;
  togglePower: () => void;
};

function isLightRequestFor(target: LightTarget, request: CommandRequest): boolean {
  return (
    request.zoneId === target.zoneId &&
    request.deviceId === target.deviceId &&
    LIGHT_ACTIONS.includes(request.action) &&
    request.value?.deviceType !== 'aircon'
  );
}

/**
 * Controls one light or a zone's lights, and returns the requested state while a command is in
 * flight. That command is looked up by `target`, so that all controls of a target agree and a
 * recycled list cell does not inherit another light's command.
 */
export function useLightCommands(target: LightTarget, confirmedState: LightState): LightControl {
  const isOnline = useIsOnline();
  const { sendCommand } = useCommand();
  const pendingCommand = usePendingCommands().find((request) => isLightRequestFor(target, request));
  const isPending = pendingCommand !== undefined;
  const isDimming = pendingCommand?.action === 'dim';
  const isSwitching = isPending && !isDimming;
  const isOn = isSwitching ? pendingCommand.action === 'on' : confirmedState.isOn;

  return {
    isOn,
    level: pendingCommand?.value?.level ?? confirmedState.level,
    isDimming,
    isSwitching,
    isPending,
    isDisabled: isPending || !isOnline,
    setLevel: (level) => sendCommand({ ...target, action: 'dim', value: { level } }),
    togglePower: () => sendCommand({ ...target, action: isOn ? 'off' : 'on' }),
  };
}
