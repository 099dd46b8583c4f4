import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  returnKeyType: 'next',
  submitBehavior: 'submit',
  // iOS pairs a saved password only with a `username` field.
  textContentType: 'username',
} satisfies TextInputProps;

export const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
  secureTextEntry: true,
} satisfies TextInputProps;
