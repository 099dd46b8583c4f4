import { useTranslation } from 'react-i18next';

import type { AlertKind, NotificationPreferences } from '@/api/generated';
import { IconTile, ListGroup, ListRow, Switch, toggleValue } from '@/components/ui';
import { ALERT_KIND_STYLES, ALERT_KINDS } from '@/features/alerts/alert-kinds';
import { useUpdateNotificationPreferences } from '@/features/notifications/hooks/use-notification-preferences';
import { useIsOnline } from '@/lib/connection';

type AlertKindSwitchesProps = { siteId: string; preferences: NotificationPreferences };

export function AlertKindSwitches({ siteId, preferences }: AlertKindSwitchesProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, variables, isPending } = useUpdateNotificationPreferences();
  const { mutedAlertKinds } = isPending ? variables.body : preferences;

  function toggleKind(kind: AlertKind) {
    mutate({ path: { siteId }, body: { mutedAlertKinds: toggleValue(mutedAlertKinds, kind) } });
  }

  return (
    <ListGroup>
      {ALERT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          leading={<IconTile {...ALERT_KIND_STYLES[kind]} />}
          title={t(`alerts.kinds.${kind}`)}
          subtitle={t(`notifications.kinds.${kind}`)}
          trailing={
            <Switch
              label={t(`alerts.kinds.${kind}`)}
              isOn={!mutedAlertKinds.includes(kind)}
              isDisabled={isPending || !isOnline}
              onChange={() => toggleKind(kind)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
