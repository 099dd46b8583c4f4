import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './layout';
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

  // Dynamic sizing measures only the scroll content. The scroll view therefore extends under the
  // header and footer, and its content is padded by their heights.
  return (
    <>
      <View onLayout={measureHeader} className="z-10 bg-card">
        <SheetHeader {...headerProps} />
      </View>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: -headerHeight, marginBottom: -footerHeight }}
      >
        <View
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
