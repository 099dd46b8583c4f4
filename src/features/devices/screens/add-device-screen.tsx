import { useTranslation } from 'react-i18next';

import type { Device, Gateway, Zone } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import { DeviceEnrollment } from '@/features/devices/components/device-enrollment';
import { NoGatewayState } from '@/features/devices/components/no-gateway-state';
import { NoZoneState } from '@/features/devices/components/no-zone-state';
import { ScannerLayout, ScannerSkeleton } from '@/features/devices/components/scanner-layout';
import { useCamera } from '@/features/devices/hooks/use-camera';
import { useDevices } from '@/features/devices/hooks/use-devices';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { useZones } from '@/features/zones/hooks/use-zones';
import { combineQueries } from '@/lib/combine-queries';
import type { RootScreenProps } from '@/lib/navigation';

type EnrollmentData = { gateways: Gateway[]; zones: Zone[]; devices: Device[] };

function useEnrollmentData(siteId: string) {
  const queries = [useGateways(siteId), useZones(siteId), useDevices(siteId)] as const;
  const [{ data: gateways }, { data: zones }, { data: devices }] = queries;
  return combineQueries<EnrollmentData>(
    queries,
    gateways && zones && devices && { gateways, zones, devices },
  );
}

export function AddDeviceScreen({ route }: RootScreenProps<'AddDevice'>) {
  const { t } = useTranslation();
  const { siteId, zoneId, type } = route.params;
  const camera = useCamera();
  const query = useEnrollmentData(siteId);

  function renderContent({ gateways, zones, devices }: EnrollmentData) {
    if (gateways.length === 0) {
      return <NoGatewayState siteId={siteId} />;
    }
    if (zones.length === 0) {
      return <NoZoneState siteId={siteId} />;
    }
    return (
      <DeviceEnrollment
        siteId={siteId}
        zoneId={zoneId ?? (zones.length === 1 ? zones[0]?.id : undefined)}
        type={type}
        camera={camera}
        devices={devices}
        gateways={gateways}
      />
    );
  }

  return (
    <ScannerLayout title={t('devices.device.add')} camera={camera}>
      <QueryView query={query} skeleton={<ScannerSkeleton />}>
        {renderContent}
      </QueryView>
    </ScannerLayout>
  );
}
