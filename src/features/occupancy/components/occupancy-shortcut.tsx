import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Card, Icon, Skeleton } from '@/components/ui';
import { CardHeading } from '@/features/occupancy/components/card-heading';
import { TimelineChart } from '@/features/occupancy/components/timeline-chart';
import { useZoneTimeline } from '@/features/occupancy/hooks/use-occupancy';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { formatMinutes, formatRelativeDay } from '@/lib/time';

export function OccupancyShortcut({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useSiteClock(zone.siteId);
  const { data, isPending } = useZoneTimeline(zone.id);
  const hasSensor = zone.occupancy !== 'no_sensor';
  const timeline = hasSensor ? data : undefined;
  const title = t('occupancy.title');
  const subtitle = timeline
    ? t('occupancy.shortcut.summary', {
        day: formatRelativeDay(timeline.date, today, t),
        duration: formatMinutes(timeline.occupied.totalMinutes, t),
      })
    : t('occupancy.shortcut.hint');

  return (
    <Card
      aria-label={`${title}, ${subtitle}`}
      className="gap-3.5"
      onPress={() => navigation.navigate('ZoneOccupancy', { siteId: zone.siteId, zoneId: zone.id })}
    >
      <CardHeading icon="motion-sensor" tone="success" title={title} subtitle={subtitle}>
        <Icon name="chevron-right" color="muted" />
      </CardHeading>
      {timeline && <TimelineChart siteId={zone.siteId} timeline={timeline} isCompact />}
      {hasSensor && isPending && <Skeleton className="h-22.5" />}
    </Card>
  );
}
