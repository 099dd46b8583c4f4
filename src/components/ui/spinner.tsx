import { ActivityIndicator } from 'react-native';

import { type ThemeColor, useThemeColor } from './use-theme-color';

/** Decorative: the enclosing control reports progress with `aria-busy`. */
export function Spinner({ color = 'muted' }: { color?: ThemeColor }) {
  return <ActivityIndicator aria-hidden color={useThemeColor(color)} />;
}
