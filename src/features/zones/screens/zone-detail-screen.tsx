import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { DeviceGrid } from '@/features/devices/components/device-grid';
import { ZoneControls } from '@/features/zones/components/zone-controls';
import { ZoneHeader } from '@/features/zones/components/zone-header';
import { ZoneMenu } from '@/features/zones/components/zone-menu';
import { ZoneDetailSkeleton } from '@/features/zones/components/zone-skeletons';
import { useDeletedZoneExit } from '@/features/zones/hooks/use-deleted-zone-exit';
import { useZone } from '@/features/zones/hooks/use-zones';
import type { RootScreenProps } from '@/lib/navigation';

export function ZoneDetailScreen({ navigation, route }: RootScreenProps<'ZoneDetail'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const zoneQuery = useZone(siteId, zoneId);
  const zone = zoneQuery.data;
  useDeletedZoneExit(zone === null);

  return (
    <Screen>
      {zone ? (
        <ZoneHeader zone={zone} onBack={navigation.goBack} action={<ZoneMenu zone={zone} />} />
      ) : (
        <ScreenHeader title={t('zones.detailTitle')} onBack={navigation.goBack} />
      )}
      <OfflineBanner className="mx-4 mb-3" />
      {zone ? (
        <DeviceGrid siteId={siteId} zoneId={zoneId} header={<ZoneControls zone={zone} />} />
      ) : (
        <ScreenScrollView>
          <QueryView query={zoneQuery} skeleton={<ZoneDetailSkeleton />}>
            {() => null}
          </QueryView>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
