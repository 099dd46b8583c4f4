import { ScrollView, type ScrollViewProps } from 'react-native';

import { GAP, useContentPadding } from './layout';

export function ScreenScrollView(props: Omit<ScrollViewProps, 'contentContainerStyle'>) {
  const padding = useContentPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: GAP, ...padding }}
      {...props}
    />
  );
}
