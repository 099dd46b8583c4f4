import { useTranslation } from 'react-i18next';

import type { ClosedDay, Zone } from '@/api/generated';
import {
  Badge,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  Text,
  ZoneArtwork,
} from '@/components/ui';
import { includesDate, listUpcomingClosedDays } from '@/features/schedules/closed-days';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useIsOnline } from '@/lib/connection';
import { formatDateSpan } from '@/lib/time';

type ClosedDayRowProps = {
  closedDay: ClosedDay;
  zones: readonly Zone[];
  today: string;
  onPress: () => void;
};

function ClosedDayRow({ closedDay, zones, today, onPress }: ClosedDayRowProps) {
  const { t } = useTranslation();
  const zoneCount = zones.filter((zone) => closedDay.zoneIds.includes(zone.id)).length;
  const zonesText =
    zoneCount > 0 && zoneCount === zones.length
      ? t('schedules.closedDays.allZones')
      : t('schedules.closedDays.zoneCount', { count: zoneCount });
  const modeText = zoneCount > 0 && t(`zones.modes.${closedDay.mode}`);

  return (
    <ListRow
      title={closedDay.name}
      subtitle={[formatDateSpan(closedDay, today, t), modeText, zonesText]
        .filter(Boolean)
        .join(' · ')}
      leading={<IconTile icon="calendar-remove-outline" tone="warning" />}
      trailing={
        includesDate(closedDay, today) ? (
          <Badge label={t('schedules.closedDays.closedNow')} tone="warning" />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

type ClosedDayListProps = {
  siteId: string;
  closedDays: readonly ClosedDay[];
  zones: readonly Zone[];
  onOpenEditor: (closedDay?: ClosedDay) => void;
};

export function ClosedDayList({ siteId, closedDays, zones, onOpenEditor }: ClosedDayListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { today } = useSiteClock(siteId);
  const upcomingClosedDays = listUpcomingClosedDays(closedDays, today);

  if (upcomingClosedDays.length === 0) {
    return (
      <EmptyState
        artwork={<ZoneArtwork kind="lobby" width={220} level={0} />}
        title={t('schedules.closedDays.empty.title')}
        message={t('schedules.closedDays.empty.message')}
        action={{
          label: t('schedules.closedDays.empty.action'),
          icon: 'plus',
          isDisabled: !isOnline,
          onPress: () => onOpenEditor(),
        }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {upcomingClosedDays.map((closedDay) => (
          <ClosedDayRow
            key={closedDay.id}
            closedDay={closedDay}
            zones={zones}
            today={today}
            onPress={() => onOpenEditor(closedDay)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" className="px-4">
        {t('schedules.closedDays.effect')}
      </Text>
    </>
  );
}
