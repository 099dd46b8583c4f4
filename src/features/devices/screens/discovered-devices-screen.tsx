import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { listDiscoveredDevicesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  DeviceImage,
  EmptyState,
  Screen,
  ScreenHeader,
  showToast,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { DiscoveredDevicePicker } from '@/features/devices/components/discovered-device-picker';
import { useDevices } from '@/features/devices/hooks/use-devices';
import type { RootScreenProps } from '@/lib/navigation';

export function DiscoveredDevicesScreen({
  navigation,
  route,
}: RootScreenProps<'DiscoveredDevices'>) {
  const { t } = useTranslation();
  const { siteId, zoneId } = route.params;
  const devicesQuery = useDevices(siteId);
  const inventoryQuery = useQuery({
    ...listDiscoveredDevicesOptions({ path: { siteId } }),
    // No socket event reports a change of the inventory.
    staleTime: 0,
    // A camera requires a `streamUrl`, which only the scanner's form collects.
    select: (entries) => entries.filter(({ type }) => type !== 'camera'),
  });
  function handleAdded({ length: count }: Device[]) {
    if (count === inventoryQuery.data?.length && navigation.isFocused()) {
      // Nothing is left to choose, and the scanner lists the added devices.
      navigation.goBack();
    } else {
      showToast({ title: t('devices.addedCount', { count }) });
    }
  }

  const skeleton = (
    <SkeletonGroup className="gap-3 px-4">
      <Skeleton className="h-16 rounded-field" />
      <Skeleton className="h-80 rounded-card" />
    </SkeletonGroup>
  );

  return (
    <Screen>
      <ScreenHeader title={t('devices.discovered.title')} onBack={navigation.goBack} />
      <OfflineBanner className="mx-4 mb-3" />
      <QueryView query={inventoryQuery} skeleton={skeleton}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              artwork={<DeviceImage type="gateway" size={160} />}
              title={t('devices.discovered.emptyTitle')}
              message={t('devices.discovered.emptyMessage')}
              action={{
                icon: 'refresh',
                label: t('devices.discovered.refresh'),
                isLoading: inventoryQuery.isFetching,
                onPress: () => void inventoryQuery.refetch(),
              }}
            />
          ) : (
            <QueryView query={devicesQuery} skeleton={skeleton}>
              {(devices) => (
                <DiscoveredDevicePicker
                  siteId={siteId}
                  initialZoneId={zoneId}
                  entries={entries}
                  devices={devices}
                  onAdded={handleAdded}
                />
              )}
            </QueryView>
          )
        }
      </QueryView>
    </Screen>
  );
}
