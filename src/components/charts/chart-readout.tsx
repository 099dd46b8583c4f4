import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import type { ChartReading } from './types';

type ChartReadoutProps = {
  reading: ChartReading | undefined;
  /** The position of `reading`, from 0 at the left edge to 1 at the right edge. */
  xFraction: number;
  children: ReactNode;
};

/** The row above a plot. The tooltip of `reading` replaces `children` without changing the layout. */
export function ChartReadout({ reading, xFraction, children }: ChartReadoutProps) {
  return (
    <View className="min-h-8 justify-center py-1">
      <View className={reading ? 'opacity-0' : 'opacity-100'}>{children}</View>
      {reading && (
        <View pointerEvents="none" className="absolute inset-x-0 bottom-0 flex-row">
          <View style={{ flexGrow: xFraction }} />
          <View className="shrink flex-row flex-wrap gap-x-2 rounded-xl bg-foreground px-3 py-1.5">
            <Text variant="caption" color="inverse" className="opacity-75">
              {reading.title}
            </Text>
            <Text variant="captionStrong" color="inverse" className="shrink" isTabular>
              {reading.valueText}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - xFraction }} />
        </View>
      )}
    </View>
  );
}
