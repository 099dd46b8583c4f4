import { useTranslation } from 'react-i18next';

import type { Gateway } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import { DeviceImage } from '@/components/ui';
import { EnrollmentResultSheet } from '@/features/devices/components/enrollment-result-sheet';
import { GatewayFormSheet } from '@/features/devices/components/gateway-form-sheet';
import { ScannerLayout, ScannerSkeleton } from '@/features/devices/components/scanner-layout';
import { SerialScanner } from '@/features/devices/components/serial-scanner';
import { getGatewayStatus } from '@/features/devices/gateway-status';
import { useCamera } from '@/features/devices/hooks/use-camera';
import { useEnrollment } from '@/features/devices/hooks/use-enrollment';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { getDuplicateGatewayError } from '@/features/devices/schemas';
import type { RootScreenProps } from '@/lib/navigation';

function GatewayResultSheet({ gateway }: { gateway: Gateway }) {
  const { t } = useTranslation();
  const status = getGatewayStatus(gateway);
  return (
    <EnrollmentResultSheet
      title={t('devices.gateway.added')}
      name={gateway.name}
      image={<DeviceImage type="gateway" size={96} />}
      status={status}
      message={t(status === 'online' ? 'devices.gateway.ready' : 'devices.gateway.connecting')}
    />
  );
}

export function AddGatewayScreen({ route }: RootScreenProps<'AddGateway'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const camera = useCamera();
  const gatewaysQuery = useGateways(siteId);
  const { step, showScanner, showForm, showResult } = useEnrollment();
  const addedGateway =
    step.name === 'added' && gatewaysQuery.data?.find(({ id }) => id === step.id);

  return (
    <ScannerLayout title={t('devices.gateway.add')} camera={camera}>
      <QueryView query={gatewaysQuery} skeleton={<ScannerSkeleton />}>
        {(gateways) => (
          <>
            <SerialScanner
              kind="gateway"
              camera={camera}
              isPaused={step.name !== 'scanning'}
              validateSerial={(serial) => getDuplicateGatewayError(serial, gateways, t)}
              onSerial={showForm}
              onTypeSerial={() => showForm(null)}
            />
            {step.name === 'editing' && (
              <GatewayFormSheet
                siteId={siteId}
                gateways={gateways}
                scannedSerial={step.scannedSerial}
                onAdded={showResult}
                onClose={showScanner}
              />
            )}
            {addedGateway && <GatewayResultSheet gateway={addedGateway} />}
          </>
        )}
      </QueryView>
    </ScannerLayout>
  );
}
