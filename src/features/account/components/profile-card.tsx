import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/api/generated';
import { Card, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { PhotoButton } from '@/features/account/components/photo-button';
import { getUserName } from '@/features/auth/user-name';
import { formatSiteTime } from '@/lib/time';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const name = getUserName(user);

  return (
    <Card className="items-center gap-3 py-6">
      <PhotoButton user={user} />
      <View className="w-full gap-1">
        <Text variant="title" className="text-center">
          {name}
        </Text>
        {name !== user.email && (
          <Text color="muted" className="text-center">
            {user.email}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted">
        {t('account.memberSince', {
          date: formatSiteTime(user.createdAt, t('time.monthAndYearFormat')),
        })}
      </Text>
    </Card>
  );
}

export function ProfileCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="items-center gap-3 py-6">
        <Skeleton className="size-19 rounded-full" />
        <Skeleton className="h-6 w-36" />
        <Skeleton className="h-4 w-48" />
        <Skeleton className="h-4 w-40" />
      </Card>
    </SkeletonGroup>
  );
}
