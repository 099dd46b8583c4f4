import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { removeGateway } from '@/api/cache';
import type { Device, Gateway } from '@/api/generated';
import { removeGatewayMutation } from '@/api/generated/@tanstack/react-query.gen';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { showToast } from '@/components/ui';

const MAX_NAMED_DEVICE_COUNT = 5;

type RemoveGatewaySheetProps = {
  gateway: Gateway;
  devices: Device[];
  isOpen: boolean;
  onClose: () => void;
};

function describeRemoval(devices: Device[], t: TFunction): string {
  if (devices.length === 0) {
    return t('settings.gateway.remove.noDevices');
  }
  const names = devices
    .slice(0, MAX_NAMED_DEVICE_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const unnamedCount = devices.length - MAX_NAMED_DEVICE_COUNT;
  return t('settings.gateway.remove.message', {
    count: devices.length,
    names:
      unnamedCount > 0
        ? t('settings.gateway.remove.truncatedNames', { names, unnamedCount })
        : names,
  });
}

export function RemoveGatewaySheet({ gateway, devices, ...sheetProps }: RemoveGatewaySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const removal = useMutation({
    ...removeGatewayMutation(),
    onSuccess: () => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      removeGateway(queryClient, gateway.siteId, gateway.id);
      showToast({ title: t('settings.gateway.remove.done', { name: gateway.name }) });
    },
  });

  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t('settings.gateway.remove.title', { name: gateway.name })}
      message={describeRemoval(devices, t)}
      confirmLabel={t('settings.gateway.remove.confirm')}
      mutation={removal}
      onConfirm={() => removal.mutate({ path: { gatewayId: gateway.id } })}
    />
  );
}
