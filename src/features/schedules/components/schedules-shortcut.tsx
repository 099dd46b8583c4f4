import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { ShortcutCard } from '@/components/ui';
import { formatCalendarSummary } from '@/features/schedules/calendar-summary';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

export function SchedulesShortcut({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useSiteClock(zone.siteId);

  return (
    <ShortcutCard
      icon="calendar-clock"
      tone="info"
      title={t('schedules.title')}
      subtitle={formatCalendarSummary(zone.calendar, today, t)}
      onPress={() => navigation.navigate('Schedules', { siteId: zone.siteId, zoneId: zone.id })}
    />
  );
}
