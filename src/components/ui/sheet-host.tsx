import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLayerAccessibilityProps } from './sheet-stack';

function ScreenLayer({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" {...useLayerAccessibilityProps()}>
      {children}
    </View>
  );
}

/** Presents the open sheets above `children`. */
export function SheetHost({ children }: PropsWithChildren) {
  return (
    <BottomSheetModalProvider>
      <ScreenLayer>{children}</ScreenLayer>
    </BottomSheetModalProvider>
  );
}
