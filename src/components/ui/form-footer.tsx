import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { GAP, useBottomInset } from './layout';

/** Pins `children` to the bottom of the screen, and above the keyboard while it is open. */
export function FormFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset - GAP }}>
      <View
        className="gap-2 bg-background px-4 pt-3"
        style={{ paddingBottom: bottomInset }}
        {...props}
      />
    </KeyboardStickyView>
  );
}
