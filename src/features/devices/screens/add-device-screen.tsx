import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState } from '@/components/ui';
import { DeviceEnrollment } from '@/features/devices/components/device-enrollment';
import { ScannerLayout, ScannerSkeleton } from '@/features/devices/components/scanner-layout';
import { useCamera } from '@/features/devices/hooks/use-camera';
import { useDevices } from '@/features/devices/hooks/use-devices';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';

export function AddDeviceScreen({ navigation, route }: RootScreenProps<'AddDevice'>) {
  const { t } = useTranslation();
  const { siteId, zoneId, type } = route.params;
  const isOnline = useIsOnline();
  const camera = useCamera();
  const gatewaysQuery = useGateways(siteId);
  const devicesQuery = useDevices(siteId);

  return (
    <ScannerLayout title={t('devices.device.add')} camera={camera}>
      <QueryView query={gatewaysQuery} skeleton={<ScannerSkeleton />}>
        {(gateways) =>
          gateways.length === 0 ? (
            <EmptyState
              artwork={<DeviceImage type="gateway" size={160} />}
              title={t('devices.noGateway.title')}
              message={t('devices.noGateway.message')}
              action={{
                icon: 'plus',
                label: t('devices.gateway.add'),
                isDisabled: !isOnline,
                onPress: () => navigation.navigate('AddGateway', { siteId }),
              }}
            />
          ) : (
            <QueryView query={devicesQuery} skeleton={<ScannerSkeleton />}>
              {(devices) => (
                <DeviceEnrollment
                  siteId={siteId}
                  zoneId={zoneId}
                  type={type}
                  camera={camera}
                  devices={devices}
                  gateways={gateways}
                />
              )}
            </QueryView>
          )
        }
      </QueryView>
    </ScannerLayout>
  );
}
