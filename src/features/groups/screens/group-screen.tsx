import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/list-skeleton';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { EmptyState, Screen, ScreenHeader, Skeleton, ZoneArtwork } from '@/components/ui';
import { GroupDetails } from '@/features/groups/components/group-details';
import { GroupMenu } from '@/features/groups/components/group-menu';
import { useGroup } from '@/features/groups/hooks/use-groups';
import type { RootScreenProps } from '@/lib/navigation';

function GroupSkeleton() {
  return (
    <View className="gap-3 px-4">
      <ListSkeleton rowCount={2} />
      <Skeleton className="h-13 rounded-full" />
      <ListSkeleton rowCount={3} />
    </View>
  );
}

export function GroupScreen({ navigation, route }: RootScreenProps<'Group'>) {
  const { siteId, groupId } = route.params;
  const { t } = useTranslation();
  const groupQuery = useGroup(siteId, groupId);
  const group = groupQuery.data;

  return (
    <Screen>
      <ScreenHeader
        title={group?.name ?? t('groups.title')}
        subtitle={group ? t('groups.title') : undefined}
        onBack={navigation.goBack}
        action={group && <GroupMenu siteId={siteId} group={group} />}
      />
      <OfflineBanner className="mx-4 mb-3" />
      <QueryView query={groupQuery} skeleton={<GroupSkeleton />}>
        {(loadedGroup) =>
          loadedGroup ? (
            <GroupDetails siteId={siteId} group={loadedGroup} />
          ) : (
            <EmptyState
              artwork={<ZoneArtwork kind="lobby" width={220} level={0} />}
              title={t('groups.missing.title')}
              message={t('groups.missing.message')}
              action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
