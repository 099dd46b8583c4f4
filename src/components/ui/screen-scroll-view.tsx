import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { GAP, useContentPadding } from './layout';

type ScreenScrollViewProps = Omit<ScrollViewProps, 'contentContainerStyle'> & {
  ref?: Ref<ScrollView>;
};

export function ScreenScrollView(props: ScreenScrollViewProps) {
  const padding = useContentPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: GAP, ...padding }}
      {...props}
    />
  );
}
