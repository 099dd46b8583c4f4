import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopGlow } from './top-glow';

/** The root of every screen: background, glow and the top safe area. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <TopGlow />
      {children}
    </View>
  );
}
