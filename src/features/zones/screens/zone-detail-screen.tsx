import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader, ScreenScrollView, showToast } from '@/components/ui';
import { DeviceGrid } from '@/features/devices/components/device-grid';
import { ZoneControls } from '@/features/zones/components/zone-controls';
import { ZoneHeader } from '@/features/zones/components/zone-header';
import { ZoneMenu } from '@/features/zones/components/zone-menu';
import { ZoneDetailSkeleton } from '@/features/zones/components/zone-skeletons';
import { useZone } from '@/features/zones/hooks/use-zones';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function ZoneDetailScreen({ navigation, route }: RootScreenProps<'ZoneDetail'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const zoneQuery = useZone(siteId, zoneId);
  const zone = zoneQuery.data;
  const isZoneMissing = zone === null;

  useFocusEffect(
    useCallback(() => {
      if (isZoneMissing) {
        showToast({ title: t('zones.deleted') });
        navigation.goBack();
      }
    }, [isZoneMissing, navigation, t]),
  );

  return (
    <Screen>
      {zone ? (
        <ZoneHeader zone={zone} onBack={navigation.goBack} action={<ZoneMenu zone={zone} />} />
      ) : (
        <ScreenHeader title={t('zones.detailTitle')} onBack={navigation.goBack} />
      )}
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={zoneQuery} skeleton={<ZoneDetailSkeleton />}>
          {(loadedZone) =>
            loadedZone && (
              <>
                <ZoneControls zone={loadedZone} />
                <DeviceGrid siteId={siteId} zoneId={zoneId} />
              </>
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
