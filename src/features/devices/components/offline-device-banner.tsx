import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useGateways } from '@/features/devices/hooks/use-gateways';

/** Says what to check: the gateway if it is offline, and otherwise `device`. */
export function OfflineDeviceBanner({ device }: { device: Device }) {
  const { t } = useTranslation();
  const gateway = useGateways(device.siteId).data?.find(({ id }) => id === device.gatewayId);

  return (
    <Banner
      icon="cloud-off-outline"
      message={
        gateway?.status === 'offline'
          ? t('devices.offlineAdvice.gateway', { name: gateway.name })
          : t('devices.offlineAdvice.device')
      }
    />
  );
}
