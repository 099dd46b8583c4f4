import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessEvent } from '@/api/generated';
import { Badge, IconTile, Text, type Tone, TONES } from '@/components/ui';
import { UserAvatar } from '@/features/auth/components/user-avatar';
import { formatDate, formatSiteTime } from '@/lib/time';

const METHOD_ICONS = {
  app: 'cellphone',
  card: 'card-account-details-outline',
  manual: 'key-outline',
} as const;

function describeOutcome(
  { result, reason, commandStatus }: AccessEvent,
  t: TFunction,
): { label: string; tone: Tone; note?: string } {
  const label = t(`access.results.${result}`);
  if (result !== 'granted') {
    return { label, tone: 'danger', note: reason ? t(`access.reasons.${reason}`) : undefined };
  }
  if (commandStatus === 'expired' || commandStatus === 'failed') {
    return { label, tone: 'warning', note: t(`access.event.${commandStatus}`) };
  }
  if (commandStatus === 'queued' || commandStatus === 'sent') {
    return { label: t('access.button.opening'), tone: 'neutral' };
  }
  return { label, tone: 'success' };
}

type AccessEventRowProps = {
  event: AccessEvent;
  /** For lists without day headers: an event of another day than `today` shows its date. */
  today?: string;
  /** For one person's history: the door becomes the title. */
  isPersonHidden?: boolean;
};

export const AccessEventRow = memo(function AccessEventRow({
  event,
  today,
  isPersonHidden,
}: AccessEventRowProps) {
  const { t } = useTranslation();
  const { at, doorName, method } = event;
  const personName = isPersonHidden ? null : event.personName;
  const { label, tone, note } = describeOutcome(event, t);
  const isForced = event.result === 'forced';
  const details = [
    personName && doorName,
    isForced ? t('access.event.noUnlock') : t(`access.methods.${method}`),
    today && !at.startsWith(today) && formatDate(at, today, t),
    formatSiteTime(at),
  ];

  return (
    <View accessible className="min-h-16 flex-row items-center gap-3 py-3">
      <View className="w-11 items-center">
        {personName ? (
          <UserAvatar name={personName} photoPath={event.photoPath} />
        ) : (
          <IconTile
            icon={isForced ? 'door-open' : METHOD_ICONS[method]}
            tone={isForced ? 'danger' : 'neutral'}
          />
        )}
      </View>
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="label" numberOfLines={2} className="flex-1 pt-0.5">
            {personName ?? doorName}
          </Text>
          <Badge label={label} tone={tone} />
        </View>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {note ? (
          <Text variant="caption" color={TONES[tone].color}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
});
