import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';

const MIN_ARTWORK_WIDTH = 112;

/** Returns the width at which the artwork leaves `contentHeight` for the rest of the screen. */
export function useArtworkWidth(contentHeight: number, maxWidth: number): number {
  return clamp(useWindowDimensions().height - contentHeight, MIN_ARTWORK_WIDTH, maxWidth);
}
