import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';

import { useThemeColor } from './use-theme-color';

const SheetTextInput = withUniwind(BottomSheetTextInput);

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input. Inside a sheet it reports focus, so that the sheet avoids the keyboard. */
export function Input(props: InputProps) {
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Component: ComponentType<TextInputProps> = isInsideSheet ? SheetTextInput : TextInput;
  const placeholderColor = useThemeColor('muted');
  const accentColor = useThemeColor('success');
  // iOS colours the caret with `selectionColor`, which on Android is an opaque highlight.
  const caretProps =
    Platform.OS === 'ios'
      ? { selectionColor: accentColor }
      : { cursorColor: accentColor, selectionHandleColor: accentColor };

  return <Component placeholderTextColor={placeholderColor} {...caretProps} {...props} />;
}
