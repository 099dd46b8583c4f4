import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/generated';
import { Banner } from '@/components/ui';
import { ALERT_KIND_STYLES } from '@/features/alerts/alert-kinds';
import { useAlertAge } from '@/features/alerts/hooks/use-alert-age';
import { useZoneAlert } from '@/features/alerts/hooks/use-alerts';

function AlertBanner({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ageText = useAlertAge(alert.lastAt);

  return (
    <Banner
      {...ALERT_KIND_STYLES[alert.kind]}
      title={t(`alerts.kinds.${alert.kind}`)}
      message={`· ${ageText}`}
      action={{
        label: t('cameras.viewAlert'),
        onPress: () => navigation.navigate('AlertDetail', { alertId: alert.id }, { pop: true }),
      }}
    />
  );
}

/** Shows the zone's most urgent open alert, if it has one. */
export function ZoneAlertBanner({ siteId, zoneId }: { siteId: string; zoneId: string }) {
  const alert = useZoneAlert(siteId, zoneId);

  return alert ? <AlertBanner alert={alert} /> : null;
}
