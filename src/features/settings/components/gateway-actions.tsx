import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device, Gateway } from '@/api/generated';
import { Button } from '@/components/ui';
import { RemoveGatewaySheet } from '@/features/settings/components/remove-gateway-sheet';
import { RenameGatewaySheet } from '@/features/settings/components/rename-gateway-sheet';
import { useIsOnline } from '@/lib/connection';

export function GatewayActions({ gateway, devices }: { gateway: Gateway; devices: Device[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [activeSheet, setActiveSheet] = useState<'rename' | 'remove' | null>(null);
  const closeSheet = () => setActiveSheet(null);

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="card"
        size="small"
        icon="pencil-outline"
        label={t('settings.gateway.rename')}
        className="grow"
        isDisabled={!isOnline}
        onPress={() => setActiveSheet('rename')}
      />
      <Button
        variant="danger"
        size="small"
        icon="trash-can-outline"
        label={t('settings.gateway.remove.action')}
        className="grow"
        isDisabled={!isOnline}
        onPress={() => setActiveSheet('remove')}
      />
      <RenameGatewaySheet
        gateway={gateway}
        isOpen={activeSheet === 'rename'}
        onClose={closeSheet}
      />
      <RemoveGatewaySheet
        gateway={gateway}
        devices={devices}
        isOpen={activeSheet === 'remove'}
        onClose={closeSheet}
      />
    </View>
  );
}
