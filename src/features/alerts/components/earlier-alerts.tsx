import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert, AlertKind } from '@/api/generated';
import { ListGroup, SectionHeader } from '@/components/ui';
import { getStateTimestamp } from '@/features/alerts/alert-text';
import { AlertRow } from '@/features/alerts/components/alert-row';
import { useAlerts } from '@/features/alerts/hooks/use-alerts';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

const MAX_ROW_COUNT = 10;

function getStateTime(alert: Alert): number {
  return Date.parse(getStateTimestamp(alert));
}

/** The latest alerts that were acknowledged or cleared on the site's current date. */
export function EarlierAlerts({ siteId, kind }: { siteId: string; kind: AlertKind | undefined }) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);
  const { data: ackedAlerts = [] } = useAlerts({ siteId, state: 'acked', kind });
  const { data: clearedAlerts = [] } = useAlerts({ siteId, state: 'cleared', kind });
  const alerts = [...ackedAlerts, ...clearedAlerts]
    .filter((alert) => getStateTimestamp(alert).startsWith(today))
    .sort((first, second) => getStateTime(second) - getStateTime(first))
    .slice(0, MAX_ROW_COUNT);

  if (alerts.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeader title={t('alerts.earlierToday')} />
      <ListGroup>
        {alerts.map((alert) => (
          // Between the two lists' responses, one alert can be in both.
          <AlertRow key={`${alert.state}:${alert.id}`} alert={alert} sectionDate={today} />
        ))}
      </ListGroup>
    </View>
  );
}
