import type { TextInputProps } from 'react-native';

export const SERIAL_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
} satisfies TextInputProps;
