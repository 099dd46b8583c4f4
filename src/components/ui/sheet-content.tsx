import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { GAP, useBottomInset } from './layout';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { useMeasuredHeight } from './use-measured-height';

export type SheetContentProps = PropsWithChildren<SheetHeaderProps> & {
  /** Pinned under the scrolling content, and above the keyboard while it is open. */
  footer?: ReactNode;
};

export function SheetContent({ footer, children, ...headerProps }: SheetContentProps) {
  const bottomInset = useBottomInset();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the viewport of a tall sheet, which can hide the focused input.
  function scrollToFocusedInput() {
    const input = TextInput.State.currentlyFocusedInput();
    if (input && contentRef.current) {
      input.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - headerHeight - GAP, animated: false });
      });
    }
  }

  // Dynamic sizing measures only the scroll content. The scroll view therefore extends under the
  // header and footer, and its content is padded by their heights.
  return (
    <>
      <View onLayout={measureHeader} className="z-10 rounded-t-field bg-card">
        <SheetHeader {...headerProps} />
      </View>
      <BottomSheetScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedInput}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: -headerHeight, marginBottom: -footerHeight }}
      >
        <View
          ref={contentRef}
          onFocus={scrollToFocusedInput}
          className="gap-3 px-5"
          style={{ paddingTop: headerHeight, paddingBottom: footerHeight }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        onLayout={measureFooter}
        className="gap-2 bg-card px-5 pt-3"
        style={{ paddingBottom: bottomInset }}
      >
        {footer}
      </View>
    </>
  );
}
