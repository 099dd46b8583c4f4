import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Gateway } from '@/api/generated';
import { Button, DeviceImage, Sheet, Spinner, Text } from '@/components/ui';
import { StatusBadge } from '@/features/devices/components/status-badge';
import { getGatewayStatus } from '@/features/devices/gateway-status';

type GatewayResultSheetProps = { gateway: Gateway; onAddDevices: () => void; onClose: () => void };

export function GatewayResultSheet({ gateway, onAddDevices, onClose }: GatewayResultSheetProps) {
  const { t } = useTranslation();
  const status = getGatewayStatus(gateway);

  return (
    <Sheet
      isOpen
      title={t('devices.gateway.added')}
      onClose={onClose}
      footer={
        <>
          <Button icon="plus" label={t('devices.gateway.addDevices')} onPress={onAddDevices} />
          <Button variant="secondary" label={t('devices.result.done')} onPress={onClose} />
        </>
      }
    >
      <View className="items-center gap-2 pb-3">
        <View className="rounded-sheet bg-fill p-3">
          <DeviceImage type="gateway" size={96} />
        </View>
        <Text variant="heading" className="max-w-full text-center">
          {gateway.name}
        </Text>
        <View className="flex-row items-center gap-2">
          {status === 'waiting' && <Spinner color="info" />}
          <StatusBadge status={status} />
        </View>
        <Text aria-live="polite" color="muted" className="min-h-10 text-center">
          {t(status === 'online' ? 'devices.gateway.ready' : 'devices.gateway.connecting')}
        </Text>
      </View>
    </Sheet>
  );
}
