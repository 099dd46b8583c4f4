import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { GatewayFormSheet } from '@/features/devices/components/gateway-form-sheet';
import { GatewayResultSheet } from '@/features/devices/components/gateway-result-sheet';
import { ScannerLayout, ScannerSkeleton } from '@/features/devices/components/scanner-layout';
import { SerialScanner } from '@/features/devices/components/serial-scanner';
import { useCamera } from '@/features/devices/hooks/use-camera';
import { useEnrollment } from '@/features/devices/hooks/use-enrollment';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { getDuplicateGatewayError } from '@/features/devices/schemas';
import type { RootScreenProps } from '@/lib/navigation';

export function AddGatewayScreen({ navigation, route }: RootScreenProps<'AddGateway'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const camera = useCamera();
  const gatewaysQuery = useGateways(siteId);
  const { draft, lastAddedId, openForm, closeForm, handleAdded } = useEnrollment();
  const addedGateway = gatewaysQuery.data?.find(({ id }) => id === lastAddedId);

  // The sheet accepts taps while it animates out, and a second one would leave another screen.
  function leaveScreen(navigate: () => void) {
    if (navigation.isFocused()) {
      navigate();
    }
  }

  function openAddDevice() {
    // Returns to the Add device screen that opened this one, or else replaces this one.
    navigation.popTo('AddDevice', { siteId }, { merge: true });
  }

  return (
    <ScannerLayout title={t('devices.gateway.add')} camera={camera}>
      <QueryView query={gatewaysQuery} skeleton={<ScannerSkeleton />}>
        {(gateways) => (
          <>
            <SerialScanner
              kind="gateway"
              camera={camera}
              isPaused={draft !== null || lastAddedId !== null}
              validateSerial={(serial) => getDuplicateGatewayError(serial, gateways, t)}
              onSerial={openForm}
              onTypeSerial={() => openForm(null)}
            />
            {draft && (
              <GatewayFormSheet
                siteId={siteId}
                gateways={gateways}
                scannedSerial={draft.scannedSerial}
                onAdded={handleAdded}
                onClose={closeForm}
              />
            )}
            {addedGateway && (
              <GatewayResultSheet
                gateway={addedGateway}
                onAddDevices={() => leaveScreen(openAddDevice)}
                onClose={() => leaveScreen(navigation.goBack)}
              />
            )}
          </>
        )}
      </QueryView>
    </ScannerLayout>
  );
}
