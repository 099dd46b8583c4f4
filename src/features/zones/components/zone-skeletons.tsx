import { View } from 'react-native';

import { ArtworkCardSkeleton } from '@/components/artwork-card-skeleton';
import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

function StatRowSkeleton() {
  return (
    <View className="flex-row justify-around">
      <Skeleton className="h-10 w-19" />
      <Skeleton className="h-10 w-19" />
      <Skeleton className="h-10 w-19" />
    </View>
  );
}

export function ZoneListSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Card className="py-3.5">
        <StatRowSkeleton />
      </Card>
      <ArtworkCardSkeleton />
      <ArtworkCardSkeleton />
      <ArtworkCardSkeleton />
      <ArtworkCardSkeleton />
    </SkeletonGroup>
  );
}

export function ZoneDetailSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-59 w-66 self-center rounded-card" />
      <StatRowSkeleton />
      <Card className="p-1.25">
        <Skeleton className="h-22" />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-5.5 w-20" />
        <Skeleton className="h-15 rounded-tile" />
      </Card>
    </SkeletonGroup>
  );
}
