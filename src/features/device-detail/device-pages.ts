import type { ComponentType } from 'react';

import type { Device } from '@/api/generated';
import { AirconSection } from '@/features/device-detail/components/aircon-section';
import { CameraSection } from '@/features/device-detail/components/camera-section';
import { DeviceHero } from '@/features/device-detail/components/device-hero';
import { DoorSection } from '@/features/device-detail/components/door-section';
import { LightSection } from '@/features/device-detail/components/light-section';
import {
  buildContactSensorSetting,
  buildLimitsSetting,
  buildNameSetting,
  buildStreamSetting,
  buildZoneSetting,
  type SettingBuilder,
} from '@/features/device-detail/device-settings';
import type { SeriesKind } from '@/features/device-detail/history-series';

type DevicePage = {
  /** Shows the live state and the controls. */
  Section: ComponentType<{ device: Device }>;
  seriesKind?: SeriesKind;
  settings: SettingBuilder[];
};

const COMMON_SETTINGS = [buildNameSetting, buildZoneSetting];

export const DEVICE_PAGES: Record<Device['type'], DevicePage> = {
  light: { Section: LightSection, settings: COMMON_SETTINGS },
  aircon: { Section: AirconSection, settings: COMMON_SETTINGS },
  pir: { Section: DeviceHero, seriesKind: 'pir', settings: COMMON_SETTINGS },
  lux: { Section: DeviceHero, seriesKind: 'lux', settings: COMMON_SETTINGS },
  temp: {
    Section: DeviceHero,
    seriesKind: 'temp',
    settings: [buildLimitsSetting, ...COMMON_SETTINGS],
  },
  meter: { Section: DeviceHero, seriesKind: 'meter', settings: COMMON_SETTINGS },
  door: { Section: DoorSection, settings: [buildContactSensorSetting, ...COMMON_SETTINGS] },
  camera: { Section: CameraSection, settings: [buildStreamSetting, ...COMMON_SETTINGS] },
};
