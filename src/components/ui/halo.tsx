import { useId } from 'react';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useThemeColor } from './use-theme-color';

/** Fills its parent with an elliptical gradient from the `lit` token to transparent. */
export function Halo() {
  const gradientId = useId();
  const color = useThemeColor('lit');

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.4} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
