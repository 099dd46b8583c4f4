import { Skeleton, SkeletonGroup } from '@/components/ui';

export function TimelineSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-16 w-40 self-center" />
      <Skeleton className="h-10" />
      <Skeleton className="h-38" />
      <Skeleton className="h-11 rounded-full" />
    </SkeletonGroup>
  );
}
