import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Icon } from '@/components/ui';
import { FAULT_KINDS } from '@/features/alerts/alert-kinds';
import { useAlerts } from '@/features/alerts/hooks/use-alerts';

function AllClearArtwork() {
  return (
    <View className="rounded-full bg-success-surface p-5">
      <View className="rounded-full bg-primary p-5">
        <Icon name="shield-check" size={48} color="on-primary" />
      </View>
    </View>
  );
}

function FaultArtwork() {
  return (
    <View className="rounded-full bg-warning-surface p-8">
      <Icon name="progress-wrench" size={56} color="warning" />
    </View>
  );
}

type NoOpenAlertsStateProps = { siteId: string; onShowAcknowledged: () => void };

/** Says "All clear" only if no acknowledged fault is still present. */
export function NoOpenAlertsState({ siteId, onShowAcknowledged }: NoOpenAlertsStateProps) {
  const { t } = useTranslation();
  const { data: ackedAlerts = [] } = useAlerts({ siteId, state: 'acked' });
  const count = ackedAlerts.filter(({ kind }) => FAULT_KINDS.includes(kind)).length;

  return count === 0 ? (
    <EmptyState
      artwork={<AllClearArtwork />}
      title={t('alerts.empty.open.title')}
      message={t('alerts.empty.open.message')}
    />
  ) : (
    <EmptyState
      artwork={<FaultArtwork />}
      title={t('alerts.empty.faults.title')}
      message={t('alerts.empty.faults.message', { count })}
      action={{
        label: t('alerts.empty.faults.action'),
        variant: 'card',
        onPress: onShowAcknowledged,
      }}
    />
  );
}
