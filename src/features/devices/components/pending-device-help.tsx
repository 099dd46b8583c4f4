import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storeDevices } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import type { Device } from '@/api/generated';
import { pairDeviceMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Banner, Button, Card, Text } from '@/components/ui';
import { getPairingStatus } from '@/features/devices/pairing';
import { useIsOnline } from '@/lib/connection';
import { useNowSelector } from '@/lib/time';

/** Renders nothing until the pairing of `device` has timed out. */
export function PendingDeviceHelp({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const pairDevice = useMutation({
    ...pairDeviceMutation(),
    onSuccess: (updatedDevice) => storeDevices(queryClient, device.siteId, [updatedDevice]),
  });
  const pairingStatus = useNowSelector((now) => getPairingStatus(device, now));

  if (device.state !== 'pending' || pairingStatus === 'active') {
    return null;
  }
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('devices.pendingHelp.title')}
      </Text>
      <Text color="muted">{t('devices.pendingHelp.message', { serial: device.serial })}</Text>
      {pairDevice.error && <Banner tone="danger" message={getErrorMessage(pairDevice.error)} />}
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={pairDevice.isPending}
        isDisabled={!isOnline}
        onPress={() => pairDevice.mutate({ path: { deviceId: device.id } })}
      />
    </Card>
  );
}
