import type { Device, LastReading, SceneAction, Zone } from '@/api/generated';
import { clampSetpoint, type SetpointLimits } from '@/features/climate/setpoint-limits';

/** The state that a scene gives one device. A light uses `level`, an air-con the other fields. */
export type DeviceSetting = Pick<
  LastReading,
  'on' | 'level' | 'setpointC' | 'airconMode' | 'fanMode'
>;

export type SettingsByDeviceId = Record<string, DeviceSetting>;

export type SettingsEditorProps = {
  zones: Zone[];
  /** The site's lights and air-con units. */
  devices: Device[];
  settings: SettingsByDeviceId;
  onChange: (settings: SettingsByDeviceId) => void;
};

export function isSceneDevice({ type }: Device): boolean {
  return type === 'light' || type === 'aircon';
}

export function parseActions(actions: SceneAction[]): SettingsByDeviceId {
  return Object.fromEntries(
    actions.map(({ deviceId, action, value }) => [
      deviceId,
      action === 'off' || value?.level === 0 ? { on: false } : { on: true, ...value },
    ]),
  );
}

function buildAction({ id: deviceId, type }: Device, setting: DeviceSetting): SceneAction {
  const { on, level, setpointC, airconMode, fanMode } = setting;
  if (!on) {
    return { deviceId, action: 'off' };
  }
  if (type === 'aircon') {
    return { deviceId, action: 'on', value: { setpointC, airconMode, fanMode } };
  }
  return level ? { deviceId, action: 'dim', value: { level } } : { deviceId, action: 'on' };
}

/** Omits the setting of a device that is no longer in `devices`. */
export function buildActions(settings: SettingsByDeviceId, devices: Device[]): SceneAction[] {
  return devices.flatMap((device) => {
    const setting = settings[device.id];
    return setting ? buildAction(device, setting) : [];
  });
}

/** Returns the last reported state of `devices`. One that has never reported counts as off. */
export function captureSettings(devices: Device[]): SettingsByDeviceId {
  return Object.fromEntries(
    devices.map(({ id, lastReading: { on = false, level, setpointC, airconMode, fanMode } }) => [
      id,
      { on, level: level || undefined, setpointC, airconMode, fanMode },
    ]),
  );
}

export function clampSetpoints(
  settings: SettingsByDeviceId,
  limits: SetpointLimits,
): SettingsByDeviceId {
  return Object.fromEntries(
    Object.entries(settings).map(([id, setting]) => {
      const { setpointC, airconMode = 'cool' } = setting;
      return setpointC === undefined
        ? [id, setting]
        : [id, { ...setting, setpointC: clampSetpoint({ setpointC, airconMode }, limits) }];
    }),
  );
}

/** Level 0 keeps the previous `level`, so that switching on restores it. */
export function getLevelChanges(level: number): DeviceSetting {
  return level === 0 ? { on: false } : { on: true, level };
}

/** Returns a light's dimmer position. A light that is on without a `level` is drawn at full. */
export function getLevel({ on, level = 100 }: DeviceSetting): number {
  return on ? level : 0;
}

export function updateSettings(
  settings: SettingsByDeviceId,
  devices: Device[],
  changes: DeviceSetting,
): SettingsByDeviceId {
  const entries = devices.map(({ id }) => [id, { ...settings[id], ...changes }] as const);
  return { ...settings, ...Object.fromEntries(entries) };
}

export function removeSettings(
  settings: SettingsByDeviceId,
  devices: Device[],
): SettingsByDeviceId {
  const removedIds = new Set(devices.map(({ id }) => id));
  return Object.fromEntries(Object.entries(settings).filter(([id]) => !removedIds.has(id)));
}
