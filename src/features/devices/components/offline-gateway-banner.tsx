import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useGateways } from '@/features/devices/hooks/use-gateways';

/** Renders nothing unless one of `devices` is offline together with its gateway. */
export function OfflineGatewayBanner({ siteId, devices }: { siteId: string; devices: Device[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gateway = useGateways(siteId).data?.find(
    ({ id, status }) =>
      status === 'offline' &&
      devices.some(({ gatewayId, state }) => gatewayId === id && state === 'offline'),
  );

  if (!gateway) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('devices.gateway.outage', { name: gateway.name })}
      action={{
        label: t('devices.gateway.check'),
        onPress: () => navigation.navigate('GatewayDetail', { siteId, gatewayId: gateway.id }),
      }}
    />
  );
}
