import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Zone } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { LearningCard } from '@/features/occupancy/components/learning-card';
import { SuggestionList } from '@/features/occupancy/components/suggestion-list';
import { TimelineCard } from '@/features/occupancy/components/timeline-card';
import { TimelineSkeleton } from '@/features/occupancy/components/timeline-skeleton';
import { useDeletedZoneExit } from '@/features/zones/hooks/use-deleted-zone-exit';
import { useZone } from '@/features/zones/hooks/use-zones';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function ZoneOccupancyScreen({ navigation, route }: RootScreenProps<'ZoneOccupancy'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const zoneQuery = useZone(siteId, zoneId);
  useDeletedZoneExit(zoneQuery.data === null);

  function renderContent(zone: Zone) {
    return zone.occupancy === 'no_sensor' ? (
      <EmptyState
        artwork={<DeviceImage type="pir" size={140} />}
        title={t('occupancy.noSensor.title')}
        message={t('occupancy.noSensor.message')}
        action={{
          label: t('automation.addSensor'),
          icon: 'plus',
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('AddDevice', { siteId, zoneId }),
        }}
      />
    ) : (
      <>
        <TimelineCard zone={zone} />
        <SuggestionList zone={zone} />
        <LearningCard zone={zone} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('occupancy.title')}
        subtitle={zoneQuery.data?.name}
        onBack={navigation.goBack}
      />
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={zoneQuery} skeleton={<TimelineSkeleton />}>
          {(zone) => zone && renderContent(zone)}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
