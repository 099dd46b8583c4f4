import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { GAP, GUTTER, useBottomInset } from './layout';
import { useMeasuredHeight } from './use-measured-height';

/** Space under the caret for the field's padding and a two-line error. */
const CARET_CLEARANCE = 64;

type FormScrollViewProps = PropsWithChildren<{
  /** Pinned to the bottom of the screen, and above the keyboard while it is open. */
  footer?: ReactElement;
  /** Extra space kept visible under the focused field, for a submit button among `children`. */
  keyboardOffset?: number;
}>;

export function FormScrollView({ footer, keyboardOffset = 0, children }: FormScrollViewProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE + footerHeight + keyboardOffset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: GAP,
          paddingHorizontal: GUTTER,
          paddingBottom: footer ? GAP : bottomInset,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - GAP }}>
          <View
            onLayout={measureFooter}
            className="gap-2 bg-background px-4 pt-3"
            style={{ paddingBottom: bottomInset }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
