import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { DayGroupedList } from '@/components/day-grouped-list';
import { ListSkeleton } from '@/components/list-skeleton';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { ZoneActivityRow } from '@/features/zones/components/zone-activity-row';
import { useDeletedZoneExit } from '@/features/zones/hooks/use-deleted-zone-exit';
import { useZoneActivity } from '@/features/zones/hooks/use-zone-activity';
import { useZone } from '@/features/zones/hooks/use-zones';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function ZoneActivityScreen({ navigation, route }: RootScreenProps<'ZoneActivity'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const { today } = useSiteClock(siteId);
  const { data: zone } = useZone(siteId, zoneId);
  const activityQuery = useZoneActivity(zoneId, zone?.revision);
  useDeletedZoneExit(zone === null);

  return (
    <Screen>
      <ScreenHeader
        title={t('zones.activity.title')}
        subtitle={zone?.name}
        onBack={navigation.goBack}
      />
      <OfflineBanner className="mx-4 mb-3" />
      {activityQuery.data?.length ? (
        <DayGroupedList
          query={activityQuery}
          today={today}
          renderEntry={(entry) => <ZoneActivityRow entry={entry} />}
        />
      ) : (
        <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
          <QueryView query={activityQuery} skeleton={<ListSkeleton rowCount={7} />}>
            {() => (
              <EmptyState
                title={t('zones.activity.empty.title')}
                message={t('zones.activity.empty.message')}
                action={{
                  label: t('zones.activity.empty.action'),
                  variant: 'card',
                  onPress: () => navigation.goBack(),
                }}
              />
            )}
          </QueryView>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
