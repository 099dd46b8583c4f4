import type { AnyFieldApi } from '@tanstack/react-form';
import type { TextInputProps } from 'react-native';

import { maskInstallKey } from '@/features/devices/serials';

export const SERIAL_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
} satisfies TextInputProps;

/** For a field that accepts a device's serial or its install code. */
export const DEVICE_SERIAL_LISTENERS = {
  onChange: ({ value, fieldApi }: { value: string; fieldApi: AnyFieldApi }) =>
    fieldApi.setValue(maskInstallKey(value), { dontRunListeners: true }),
};
