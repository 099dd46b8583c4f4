import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { Device } from '@/api/generated';
import { DevicePowerButton } from '@/features/devices/components/device-power-button';
import { LightPanel } from '@/features/devices/components/light-panel';

type DeviceTypeDefinition = {
  /** Returns the state line of an online device, or null until it has reported a state. */
  describeState: (reading: Device['lastReading'], t: TFunction) => string | null;
  /** Rendered in the corner of an online device's tile. */
  TileControl?: ComponentType<{ device: Device }>;
  /** Rendered in the sheet that the tile opens. Without it, the tile opens a screen. */
  ControlPanel?: ComponentType<{ device: Device }>;
};

export const DEVICE_TYPE_REGISTRY: Record<Device['type'], DeviceTypeDefinition> = {
  light: {
    describeState: ({ on, level }, t) => {
      if (!on) {
        return on === undefined ? null : t('devices.readings.off');
      }
      return level === undefined
        ? t('devices.readings.on')
        : t('devices.readings.level', { level });
    },
    TileControl: DevicePowerButton,
    ControlPanel: LightPanel,
  },
  aircon: {
    describeState: ({ on, airconMode, setpointC }, t) => {
      if (!on) {
        return on === undefined ? null : t('devices.readings.off');
      }
      const mode = airconMode ? t(`devices.airconModes.${airconMode}`) : t('devices.readings.on');
      return setpointC === undefined ? mode : t('devices.readings.setpoint', { mode, setpointC });
    },
  },
  pir: {
    describeState: ({ occupancy }, t) =>
      occupancy === undefined ? null : t(`devices.readings.${occupancy ? 'motion' : 'noMotion'}`),
  },
  lux: {
    describeState: ({ lux }, t) => (lux === undefined ? null : t('devices.readings.lux', { lux })),
  },
  temp: {
    describeState: ({ temp }, t) =>
      temp === undefined ? null : t('devices.readings.temp', { temp }),
  },
  meter: {
    describeState: ({ kwh }, t) => (kwh === undefined ? null : t('devices.readings.kwh', { kwh })),
  },
  door: {
    describeState: ({ open, locked }, t) => {
      if (open) {
        return t('devices.readings.open');
      }
      return locked === undefined ? null : t(`devices.readings.${locked ? 'locked' : 'unlocked'}`);
    },
  },
  camera: { describeState: (_reading, t) => t('devices.states.online') },
};

/** Returns what the tile of `device` opens. Both `controls` and `liveView` link to `details`. */
export function getTileTarget({ type, state }: Device): 'controls' | 'liveView' | 'details' {
  if (state === 'pending') {
    return 'details';
  }
  if (type === 'camera') {
    return 'liveView';
  }
  return DEVICE_TYPE_REGISTRY[type].ControlPanel ? 'controls' : 'details';
}

export const DEVICE_TYPES = Object.keys(DEVICE_TYPE_REGISTRY) as Device['type'][];
