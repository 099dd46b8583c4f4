import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Card, Skeleton } from '@/components/ui';

/** The placeholder of a site or zone card: text lines beside the artwork. */
export function ArtworkCardSkeleton({ className }: { className?: string }) {
  return (
    <Card className={cn('flex-row items-center gap-6', className)}>
      <View className="flex-1 gap-3">
        <Skeleton className="h-4.5 w-2/3" />
        <Skeleton className="h-3 w-11/12" />
        <Skeleton className="h-6 w-3/4" />
        <Skeleton className="h-3 w-5/6" />
      </View>
      <Skeleton className="size-27 rounded-card" />
    </Card>
  );
}
