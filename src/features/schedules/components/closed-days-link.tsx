import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ClosedDay, Zone } from '@/api/generated';
import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { includesDate, listUpcomingClosedDays } from '@/features/schedules/closed-days';
import { useZoneClosedDays } from '@/features/schedules/hooks/use-closed-days';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { formatDateSpan } from '@/lib/time';

function formatNextClosedDay(closedDays: ClosedDay[], today: string, t: TFunction): string {
  const [closedDay] = listUpcomingClosedDays(closedDays, today);
  if (!closedDay) {
    return t('schedules.closedDays.none');
  }
  const key = includesDate(closedDay, today) ? 'current' : 'next';
  return t(`schedules.closedDays.${key}`, {
    name: closedDay.name,
    dates: formatDateSpan(closedDay, today, t),
  });
}

export function ClosedDaysLink({ zone: { siteId, id: zoneId } }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useSiteClock(siteId);
  const { data: closedDays, isError } = useZoneClosedDays(siteId, zoneId);
  const fallbackText = t(isError ? 'schedules.closedDays.loadFailed' : 'common.loading');

  return (
    <ListGroup>
      <ListRow
        title={t('schedules.closedDays.title')}
        subtitle={closedDays ? formatNextClosedDay(closedDays, today, t) : fallbackText}
        leading={<IconTile icon="calendar-remove-outline" tone="warning" />}
        onPress={() => navigation.navigate('ClosedDays', { siteId })}
      />
    </ListGroup>
  );
}
