import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { EmptyState, ScreenScrollView } from '@/components/ui';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { ZoneCard } from '@/features/zones/components/zone-card';
import { ZoneCardSkeleton } from '@/features/zones/components/zone-skeletons';
import { useZones } from '@/features/zones/hooks/use-zones';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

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
        <QueryView query={zonesQuery} skeleton={<ZoneCardSkeleton />}>
          {([zone]) =>
            zone ? (
              <ZoneCard zone={zone} />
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
