import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SiteSummary } from '@/api/generated';
import { Badge } from '@/components/ui';

export function SiteStatusBadges({ summary }: { summary: SiteSummary }) {
  const { t } = useTranslation();
  const { gatewayCount, offlineGatewayCount, openAlertCount } = summary;
  const isAllClear = gatewayCount > 0 && offlineGatewayCount === 0 && openAlertCount === 0;

  return (
    <View className="flex-row flex-wrap gap-1.5 self-stretch">
      {openAlertCount > 0 && (
        <Badge
          tone="danger"
          icon="bell-ring-outline"
          label={t('sites.openAlerts', { count: openAlertCount })}
        />
      )}
      {offlineGatewayCount > 0 && (
        <Badge
          tone="warning"
          icon="cloud-off-outline"
          label={t('sites.gateways.offline', { count: offlineGatewayCount })}
        />
      )}
      {gatewayCount === 0 && <Badge icon="router-wireless" label={t('sites.gateways.none')} />}
      {isAllClear && <Badge tone="success" icon="check" label={t('sites.allClear')} />}
    </View>
  );
}
