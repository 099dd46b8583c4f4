import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeviceImage, EmptyState } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

export function NoGatewayState({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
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
  );
}
