import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone, ZoneTimeline } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import { Card, IconButton, StatRow, Text } from '@/components/ui';
import { TimelineChart } from '@/features/occupancy/components/timeline-chart';
import { TimelinePeriods } from '@/features/occupancy/components/timeline-periods';
import { TimelineSkeleton } from '@/features/occupancy/components/timeline-skeleton';
import { useZoneTimeline } from '@/features/occupancy/hooks/use-occupancy';
import { buildLitWhileEmptyTrack } from '@/features/occupancy/timeline';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';
import { useIsCompactLayout } from '@/features/zones/hooks/use-is-compact-layout';
import { addDays, formatMinutes, formatRelativeDay } from '@/lib/time';

const MAX_DAYS_AGO = 28;

function TimelineTotals({ timeline }: { timeline: ZoneTimeline }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const litWhileEmptyMinutes = buildLitWhileEmptyTrack(timeline).totalMinutes;

  return (
    <>
      <View accessible className="items-center">
        <Text
          variant={isCompact ? 'largeTitle' : 'display'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMinutes(timeline.occupied.totalMinutes, t)}
        </Text>
        <Text variant="caption" color="muted">
          {t('occupancy.timeline.tracks.occupied')}
        </Text>
      </View>
      <StatRow
        stats={[
          {
            label: t('occupancy.timeline.tracks.lit'),
            value: formatMinutes(timeline.lit.totalMinutes, t),
          },
          {
            label: t('occupancy.timeline.tracks.litWhileEmpty'),
            value: formatMinutes(litWhileEmptyMinutes, t),
          },
        ]}
      />
    </>
  );
}

export function TimelineCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { today, timezone } = useSiteClock(zone.siteId);
  const [daysAgo, setDaysAgo] = useState(0);
  const selectedDate = addDays(today, -daysAgo);
  const timelineQuery = useZoneTimeline(zone.id, daysAgo === 0 ? undefined : selectedDate);
  // The cached timeline of today can date from before the site's midnight.
  const displayedDate = timelineQuery.data?.date ?? selectedDate;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="secondary"
          icon="chevron-left"
          label={t('occupancy.timeline.previousDay')}
          isDisabled={daysAgo === MAX_DAYS_AGO}
          onPress={() => setDaysAgo(daysAgo + 1)}
        />
        <View className="flex-1">
          <Text role="heading" aria-live="polite" variant="heading" className="text-center">
            {formatRelativeDay(displayedDate, today, t)}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            {t('schedules.siteTime', { city: getTimezoneCity(timezone) })}
          </Text>
        </View>
        <IconButton
          variant="secondary"
          icon="chevron-right"
          label={t('occupancy.timeline.nextDay')}
          isDisabled={daysAgo === 0}
          onPress={() => setDaysAgo(daysAgo - 1)}
        />
      </View>
      <QueryView query={timelineQuery} skeleton={<TimelineSkeleton />}>
        {(timeline) => (
          <>
            <TimelineTotals timeline={timeline} />
            <TimelineChart siteId={zone.siteId} timeline={timeline} />
            <TimelinePeriods timeline={timeline} />
          </>
        )}
      </QueryView>
    </Card>
  );
}
