import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { Button } from '@/components/ui';
import { useRemoveDevice } from '@/features/device-detail/hooks/use-device';
import { useIsOnline } from '@/lib/connection';

export function RemoveDeviceButton({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const removeDevice = useRemoveDevice(device);

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('deviceDetail.remove.action')}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <MutationConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('deviceDetail.remove.title', { name: device.name })}
        message={t('deviceDetail.remove.message')}
        confirmLabel={t('deviceDetail.remove.confirm')}
        mutation={removeDevice}
        onConfirm={() => removeDevice.mutate({ path: { deviceId: device.id } })}
      />
    </>
  );
}
