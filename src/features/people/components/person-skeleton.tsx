import { Skeleton, SkeletonGroup } from '@/components/ui';

export function PersonSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-3">
      <Skeleton className="size-19 rounded-full" />
      <Skeleton className="h-6 w-40" />
      <Skeleton className="h-4 w-48" />
      <Skeleton className="h-6 w-32" />
      <Skeleton className="h-58 w-full rounded-card" />
      <Skeleton className="h-32 w-full rounded-card" />
    </SkeletonGroup>
  );
}
