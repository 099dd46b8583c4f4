import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';

const ROW_COUNT = 5;

export function PeopleRowsSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="size-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function PersonSkeleton() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="items-center gap-3"
    >
      <Skeleton className="size-19 rounded-full" />
      <Skeleton className="h-6 w-40" />
      <Skeleton className="h-4 w-48" />
      <Skeleton className="h-6 w-32" />
      <Skeleton className="h-58 w-full rounded-card" />
      <Skeleton className="h-32 w-full rounded-card" />
    </View>
  );
}
