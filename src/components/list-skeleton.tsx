import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function ListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <Card className="gap-6">
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="size-11 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-1/2" />
              <Skeleton className="h-3 w-3/4" />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
