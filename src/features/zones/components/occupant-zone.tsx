import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import type { Zone } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { Card, EmptyState, ScreenScrollView, Text } from '@/components/ui';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { ZoneHeading } from '@/features/zones/components/zone-heading';
import { ZoneHero } from '@/features/zones/components/zone-hero';
import { ZoneDetailSkeleton } from '@/features/zones/components/zone-skeletons';
import { useZones } from '@/features/zones/hooks/use-zones';
import { describeLightLevel } from '@/features/zones/zone-status';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function OccupantZoneCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1">
        <ZoneHeading zone={zone} />
      </View>
      {zone.lights.count > 0 && (
        <View accessible className="items-end">
          <Text variant="largeTitle" isTabular>
            {describeLightLevel(zone, t)}
          </Text>
          <Text variant="caption" color="muted">
            {t('zones.lights.title')}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** The Zones tab of an occupant, whose zone list holds at most the assigned zone. */
export function OccupantZone({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const zonesQuery = useZones(siteId);

  return (
    <>
      <SiteTabHeader siteId={siteId} title={t('zones.occupant.title')} />
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={zonesQuery} skeleton={<ZoneDetailSkeleton />}>
          {([zone]) =>
            zone ? (
              <>
                <ZoneHero zone={zone} level={zone.lights.level} />
                <OccupantZoneCard zone={zone} />
              </>
            ) : (
              <EmptyState
                title={t('zones.occupant.emptyTitle')}
                message={t('zones.occupant.emptyMessage')}
              />
            )
          }
        </QueryView>
      </ScreenScrollView>
    </>
  );
}
