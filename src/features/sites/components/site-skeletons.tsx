import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

const CARD_COUNT = 3;

export function SiteListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="h-43 flex-row items-center gap-4">
          <View className="flex-1 gap-3">
            <Skeleton className="h-5 w-4/5" />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-8 w-2/3" />
            <Skeleton className="h-6 w-3/5" />
          </View>
          <Skeleton className="size-28 rounded-card" />
        </Card>
      ))}
    </View>
  );
}

export function SiteFormSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3 px-4">
      <Card className="gap-3">
        <Skeleton className="h-14" />
        <Skeleton className="h-48" />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-14" />
        <Skeleton className="h-14" />
        <Skeleton className="h-11 rounded-full" />
      </Card>
    </View>
  );
}
