import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 385;

/** Returns whether the window is narrow relative to the user's text size. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
