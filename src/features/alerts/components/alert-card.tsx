import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Alert } from '@/api/generated';
import { Badge, Card, Icon, Text, useThemeColor } from '@/components/ui';
import { ALERT_KIND_STYLES } from '@/features/alerts/alert-kinds';
import { formatAlertDescription } from '@/features/alerts/alert-text';
import { AcknowledgeButton } from '@/features/alerts/components/acknowledge-button';
import { AlertIcon } from '@/features/alerts/components/alert-icon';
import { ViewCameraButton } from '@/features/alerts/components/view-camera-button';
import { useAlertAge } from '@/features/alerts/hooks/use-alert-age';
import { useAlertTitle } from '@/features/alerts/hooks/use-alert-title';

const ACTION_CLASS_NAME = 'min-w-38 grow';

function TintedBackground({ alert }: { alert: Alert }) {
  const { tone } = ALERT_KIND_STYLES[alert.kind];
  const colors = [useThemeColor(`${tone}-surface`), useThemeColor('card')] as const;

  return (
    <View className="absolute inset-0 overflow-hidden rounded-[23px]">
      <LinearGradient colors={colors} locations={[0, 0.7]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function AlertSummary({ alert, hasChevron }: { alert: Alert; hasChevron?: boolean }) {
  const { t } = useTranslation();
  const title = useAlertTitle(alert);
  const age = useAlertAge(alert.kind === 'intrusion' ? alert.lastAt : alert.at);

  return (
    <View className="flex-row gap-3">
      <AlertIcon alert={alert} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {formatAlertDescription(alert, t)}
        </Text>
        <Text variant="caption" color="muted">
          {age}
        </Text>
        {alert.state !== 'open' && (
          <Badge
            label={t(`alerts.states.${alert.state}`)}
            icon="check"
            tone={alert.state === 'cleared' ? 'success' : 'neutral'}
            className="mt-2 self-start"
          />
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </View>
  );
}

/** An alert's summary, with its actions while it is open. */
export function AlertCard({ alert, onPress }: { alert: Alert; onPress?: () => void }) {
  const { id, siteId, zoneId } = alert;
  const isOpen = alert.state === 'open';

  return (
    <Card className="gap-3">
      {isOpen && <TintedBackground alert={alert} />}
      {onPress ? (
        <Pressable role="button" onPress={onPress} className="active:opacity-70">
          <AlertSummary alert={alert} hasChevron />
        </Pressable>
      ) : (
        <AlertSummary alert={alert} />
      )}
      {isOpen && (
        <View className="flex-row flex-wrap gap-2">
          {zoneId && (
            <ViewCameraButton siteId={siteId} zoneId={zoneId} className={ACTION_CLASS_NAME} />
          )}
          {/* The key keeps a recycled list cell from inheriting a pending mutation. */}
          <AcknowledgeButton key={id} alert={alert} className={ACTION_CLASS_NAME} />
        </View>
      )}
    </Card>
  );
}
