import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text, type TextColor } from './text';

export type Stat = { value: string; label: string; color?: TextColor };

export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <View className="flex-row">
      {stats.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          className={cn('flex-1 px-1', index > 0 && 'border-l border-divider')}
        >
          <Text
            variant="heading"
            color={color}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center"
          >
            {value}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
