import { useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useThemeColor } from './use-theme-color';

export function TopGlow() {
  const tintId = useId();
  const fadeId = useId();
  const leftColor = useThemeColor('glow-left');
  const rightColor = useThemeColor('glow-right');
  const backgroundColor = useThemeColor('background');

  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-80">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={tintId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={0.1} stopColor={leftColor} />
            <Stop offset={0.9} stopColor={rightColor} />
          </LinearGradient>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.15} stopColor={backgroundColor} stopOpacity={0} />
            <Stop offset={1} stopColor={backgroundColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${tintId})`} />
        <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
