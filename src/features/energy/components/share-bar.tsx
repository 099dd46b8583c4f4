import { View } from 'react-native';
import { cn } from 'tailwind-variants';

/** A decorative track, filled to `percent` in the background colour of `className`. */
export function ShareBar({ percent, className }: { percent: number; className: string }) {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-fill">
      <View className={cn('h-full rounded-full', className)} style={{ width: `${percent}%` }} />
    </View>
  );
}
