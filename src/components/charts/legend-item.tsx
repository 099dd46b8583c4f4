import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AxisLabel } from './axis-label';

/** `children` is the swatch. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <AxisLabel>{label}</AxisLabel>
    </View>
  );
}
