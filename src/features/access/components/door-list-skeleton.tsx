import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function DoorListSkeleton({ doorCount }: { doorCount: number }) {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: doorCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-13 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
          <Skeleton className="h-11 w-24 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
