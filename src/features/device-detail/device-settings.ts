import type { TFunction } from 'i18next';
import { Platform, type TextInputProps } from 'react-native';
import { z } from 'zod';

import type { Device, PatchedDeviceChanges, Zone } from '@/api/generated';
import type { IconName, Option, Tone } from '@/components/ui';
import { createLimitsSchema } from '@/features/device-detail/limits-schema';
import { createDeviceSerialSchema, createStreamUrlSchema } from '@/features/devices/schemas';
import { DEVICE_SERIAL_LISTENERS, SERIAL_INPUT_PROPS } from '@/features/devices/serial-input-props';
import { formatDecimalInput } from '@/features/energy-policy/decimal-input';
import { createNameSchema } from '@/features/sites/name-schema';
import { formatMinutes } from '@/lib/time';

// The numeric keypads of iOS have no minus sign, and Android's may have no decimal comma.
const TEMPERATURE_INPUT_PROPS: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
};

type SettingField = {
  name: keyof PatchedDeviceChanges;
  label: string;
  hint?: string;
  /** Makes the field a select. */
  options?: Option<string>[];
  inputProps?: TextInputProps;
  listeners?: typeof DEVICE_SERIAL_LISTENERS;
};

/** A row of the settings list, and the form that it opens. */
export type DeviceSetting = {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string | undefined;
  fields: SettingField[];
  defaultValues: Record<string, string>;
  schema: z.ZodType<PatchedDeviceChanges, Record<string, string>>;
};

export type SettingBuilder = (context: {
  device: Device;
  zones: Zone[];
  t: TFunction;
}) => DeviceSetting;

export const buildNameSetting: SettingBuilder = ({ device, t }) => ({
  icon: 'pencil-outline',
  tone: 'info',
  title: t('deviceDetail.rename'),
  summary: device.name,
  fields: [{ name: 'name', label: t('devices.form.name') }],
  defaultValues: { name: device.name },
  schema: z.object({ name: createNameSchema(t) }),
});

export const buildZoneSetting: SettingBuilder = ({ device, zones, t }) => ({
  icon: 'view-grid-outline',
  tone: 'success',
  title: t('deviceDetail.move'),
  summary: zones.find(({ id }) => id === device.zoneId)?.name,
  fields: [
    {
      name: 'zoneId',
      label: t('devices.form.zone'),
      hint: t('deviceDetail.moveHint'),
      options: zones.map(({ id, name }) => ({ value: id, label: name })),
    },
  ],
  defaultValues: { zoneId: device.zoneId },
  schema: z.object({ zoneId: z.string() }),
});

export const buildStreamSetting: SettingBuilder = ({ device, t }) => ({
  icon: 'link-variant',
  tone: 'secondary',
  title: t('devices.form.streamUrl'),
  // The address may contain credentials, so only the form shows it.
  summary: undefined,
  fields: [
    {
      name: 'streamUrl',
      label: t('devices.form.streamUrl'),
      hint: t('devices.form.streamUrlHint'),
      inputProps: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
    },
  ],
  defaultValues: { streamUrl: device.streamUrl },
  schema: z.object({ streamUrl: createStreamUrlSchema(t) }),
});

export const buildContactSensorSetting: SettingBuilder = ({ device: { settings }, t }) => ({
  icon: 'door-open',
  tone: 'warning',
  title: t('deviceDetail.contactSensor.title'),
  summary: settings.contactSerial || t('deviceDetail.contactSensor.none'),
  fields: [
    {
      name: 'contactSerial',
      label: t('deviceDetail.contactSensor.serial'),
      hint: t('deviceDetail.contactSensor.hint'),
      inputProps: { ...SERIAL_INPUT_PROPS, placeholder: t('devices.device.serialPlaceholder') },
      listeners: DEVICE_SERIAL_LISTENERS,
    },
  ],
  defaultValues: { contactSerial: settings.contactSerial },
  schema: z.object({
    contactSerial: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(createDeviceSerialSchema(t).nullable())
      .transform((serial) => serial ?? ''),
  }),
});

export const buildLimitsSetting: SettingBuilder = ({ device: { settings }, t }) => ({
  icon: 'thermometer-alert',
  tone: 'warning',
  title: t('deviceDetail.limits.title'),
  summary: t(`deviceDetail.limits.${settings.tempDelayMin > 0 ? 'delayed' : 'immediate'}`, {
    range: t('deviceDetail.limits.range', settings),
    duration: formatMinutes(settings.tempDelayMin, t),
  }),
  fields: [
    {
      name: 'minTempC',
      label: t('deviceDetail.limits.minimum'),
      inputProps: TEMPERATURE_INPUT_PROPS,
    },
    {
      name: 'maxTempC',
      label: t('deviceDetail.limits.maximum'),
      inputProps: TEMPERATURE_INPUT_PROPS,
    },
    {
      name: 'tempDelayMin',
      label: t('deviceDetail.limits.delay'),
      hint: t('deviceDetail.limits.delayHint'),
      inputProps: { inputMode: 'numeric' },
    },
  ],
  defaultValues: {
    minTempC: formatDecimalInput(settings.minTempC),
    maxTempC: formatDecimalInput(settings.maxTempC),
    tempDelayMin: String(settings.tempDelayMin),
  },
  schema: createLimitsSchema(t),
});
