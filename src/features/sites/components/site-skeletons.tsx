import { ArtworkCardSkeleton } from '@/components/artwork-card-skeleton';
import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function SiteListSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <ArtworkCardSkeleton className="h-43" />
      <ArtworkCardSkeleton className="h-43" />
      <ArtworkCardSkeleton className="h-43" />
    </SkeletonGroup>
  );
}

export function SiteFormSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Card className="gap-3">
        <Skeleton className="h-14" />
        <Skeleton className="h-48" />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-14" />
        <Skeleton className="h-14" />
        <Skeleton className="h-11 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}
