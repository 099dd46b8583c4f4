import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/generated';
import { ListRow } from '@/components/ui';
import { formatAlertOutcome } from '@/features/alerts/alert-text';
import { AlertIcon } from '@/features/alerts/components/alert-icon';
import { useAlertTitle } from '@/features/alerts/hooks/use-alert-title';

/** An acknowledged or cleared alert. It omits a date that equals `sectionDate`. */
export function AlertRow({ alert, sectionDate }: { alert: Alert; sectionDate: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useAlertTitle(alert);

  return (
    <ListRow
      leading={<AlertIcon alert={alert} />}
      title={title}
      subtitle={formatAlertOutcome(alert, sectionDate, t)}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}
