import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
export const GAP = 12;
export const TAB_BAR_HEIGHT = 66;
export const TRANSITION_DURATION_MS = 250;
/** Within this offset a new entry scrolls into view. Beyond it the visible rows keep their position. */
export const AUTOSCROLL_OFFSET = 80;

export const REGULAR_LAYOUT_MIN_WIDTH = 370;

/** Returns whether the window is narrow relative to the font scale, so that rows must stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}

/** Returns the distance from the screen's bottom edge at which pinned content ends. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** Returns a list's `contentContainerStyle`: the gutters, and room for the home bar and tab bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = useBottomInset() + GAP + (isInsideTabs ? TAB_BAR_HEIGHT : 0);

  return { paddingHorizontal: GUTTER, paddingBottom };
}
