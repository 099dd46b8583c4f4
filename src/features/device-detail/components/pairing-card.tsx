import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { storeDevices } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import type { Device } from '@/api/generated';
import { pairDeviceMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Banner, Button, Card, DeviceImage, Spinner, Text } from '@/components/ui';
import { getPairingStatus } from '@/features/devices/pairing';
import { useIsOnline } from '@/lib/connection';
import { useNowSelector } from '@/lib/time';

/** The pairing progress of a pending `device`, with Retry after the timeout. */
export function PairingCard({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const pairDevice = useMutation({
    ...pairDeviceMutation(),
    onSuccess: (updatedDevice) => storeDevices(queryClient, device.siteId, [updatedDevice]),
  });
  const pairingStatus = useNowSelector((now) => getPairingStatus(device, now));

  return (
    <Card className="gap-3">
      <View className="items-center gap-1">
        <DeviceImage type={device.type} size={120} isOn={false} />
        <Text role="heading" aria-live="polite" variant="title" className="text-center">
          {t(`deviceDetail.pairing.${pairingStatus}.title`)}
        </Text>
        <Text color="muted" className="text-center">
          {t(`deviceDetail.pairing.${pairingStatus}.message`, { serial: device.serial })}
        </Text>
      </View>
      {pairDevice.error && <Banner tone="danger" message={getErrorMessage(pairDevice.error)} />}
      {pairingStatus === 'active' ? (
        <Spinner color="info" />
      ) : (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={pairDevice.isPending}
          isDisabled={!isOnline}
          onPress={() => pairDevice.mutate({ path: { deviceId: device.id } })}
        />
      )}
    </Card>
  );
}
