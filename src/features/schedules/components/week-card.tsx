import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schedule, Zone } from '@/api/generated';
import { Card, Text } from '@/components/ui';
import { WeekStrip } from '@/components/week-strip';
import { useScenes } from '@/features/scenes/hooks/use-scenes';
import { useZoneClosedDays } from '@/features/schedules/hooks/use-closed-days';
import { buildWeekDays } from '@/features/schedules/week-days';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';

export function WeekCard({ zone, schedules }: { zone: Zone; schedules: readonly Schedule[] }) {
  const { t } = useTranslation();
  const { today, timezone, utcOffsetMinutes } = useSiteClock(zone.siteId);
  const scenes = useScenes(zone.siteId).data ?? [];
  const closedDays = useZoneClosedDays(zone.siteId, zone.id).data ?? [];

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t('schedules.thisWeek')}
        </Text>
        <Text variant="caption" color="muted">
          {t('schedules.siteTime', { city: getTimezoneCity(timezone) })}
        </Text>
      </View>
      <WeekStrip
        days={buildWeekDays({ schedules, closedDays, scenes }, today, t)}
        utcOffsetMinutes={utcOffsetMinutes}
        hasLegend
      />
    </Card>
  );
}
