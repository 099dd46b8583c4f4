import { useTranslation } from 'react-i18next';

import type { SiteSummary } from '@/api/generated';
import { Badge } from '@/components/ui';

export function GatewayHealthBadge({ summary }: { summary: SiteSummary }) {
  const { t } = useTranslation();
  const { gatewayCount, offlineGatewayCount } = summary;

  if (gatewayCount === 0) {
    return <Badge icon="router-wireless" label={t('sites.gateways.none')} />;
  }
  if (offlineGatewayCount > 0) {
    const label = t('sites.gateways.offline', { count: offlineGatewayCount });
    return <Badge tone="warning" icon="cloud-off-outline" label={label} />;
  }
  const label = t('sites.gateways.online', { count: gatewayCount });
  return <Badge tone="success" icon="check" label={label} />;
}
