import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '@/api/generated';
import { Icon, type IconName, ListGroup, Text } from '@/components/ui';
import { type AlertEvent, formatEventTime, listAlertEvents } from '@/features/alerts/alert-text';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

const EVENT_ICONS: Record<AlertEvent['type'], IconName> = {
  raised: 'bell-ring-outline',
  repeated: 'repeat',
  acked: 'account-check-outline',
  cleared: 'check-circle-outline',
};

export function AlertHistory({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { today } = useSiteClock(alert.siteId);

  return (
    <ListGroup>
      {listAlertEvents(alert, t).map(({ type, text, at }) => (
        <View key={type} accessible className="flex-row items-center gap-3 py-3.5">
          <Icon name={EVENT_ICONS[type]} color={type === 'cleared' ? 'success' : 'muted'} />
          <Text variant="label" className="flex-1">
            {text}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {formatEventTime(at, today, t)}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
