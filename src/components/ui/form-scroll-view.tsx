import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FormFooter } from './form-footer';
import { GAP, GUTTER, useBottomInset } from './layout';
import { useMeasuredHeight } from './use-measured-height';

/** Space under the caret for the field's padding and a two-line error. */
const CARET_CLEARANCE = 64;

type FormScrollViewProps = PropsWithChildren<{
  /** The content of a `FormFooter`. */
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
      {footer && <FormFooter onLayout={measureFooter}>{footer}</FormFooter>}
    </>
  );
}
