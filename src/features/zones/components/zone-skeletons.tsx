import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

function StatRowSkeleton() {
  return (
    <View className="flex-row justify-around">
      <Skeleton className="h-10 w-19" />
      <Skeleton className="h-10 w-19" />
      <Skeleton className="h-10 w-19" />
    </View>
  );
}

function ZoneCardSkeleton() {
  return (
    <Card className="flex-row items-center gap-6">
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

export function ZoneListSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <Card className="py-3.5">
        <StatRowSkeleton />
      </Card>
      <ZoneCardSkeleton />
      <ZoneCardSkeleton />
      <ZoneCardSkeleton />
      <ZoneCardSkeleton />
    </View>
  );
}

export function ZoneDetailSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <Skeleton className="h-59 w-66 self-center rounded-card" />
      <StatRowSkeleton />
      <Card className="p-1.25">
        <Skeleton className="h-22" />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-5.5 w-20" />
        <Skeleton className="h-15 rounded-tile" />
      </Card>
    </View>
  );
}
