import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { Screen, ScreenScrollView } from '@/components/ui';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { useCanManageSite, useSite } from '@/features/sites/hooks/use-site';
import { ManagerZones } from '@/features/zones/components/manager-zones';
import { OccupantZone } from '@/features/zones/components/occupant-zone';
import { ZoneListSkeleton } from '@/features/zones/components/zone-skeletons';
import type { SiteTabProps } from '@/lib/navigation';

export function ZoneListScreen({ route }: SiteTabProps<'Zones'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const siteQuery = useSite(siteId);
  const canManageSite = useCanManageSite(siteId);
  const site = siteQuery.data;

  if (!site) {
    return (
      <Screen>
        <SiteTabHeader siteId={siteId} title={t('zones.title')} />
        <ScreenScrollView>
          <QueryView query={siteQuery} skeleton={<ZoneListSkeleton />}>
            {() => null}
          </QueryView>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      {canManageSite ? <ManagerZones site={site} /> : <OccupantZone siteId={siteId} />}
    </Screen>
  );
}
