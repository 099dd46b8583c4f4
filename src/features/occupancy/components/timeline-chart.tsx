import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { TimelineTrack, ZoneTimeline } from '@/api/generated';
import { Text } from '@/components/ui';
import {
  buildLitWhileEmptyTrack,
  formatTrackPeriods,
  RECORDED_TRACKS,
  TRACK_COLORS,
} from '@/features/occupancy/timeline';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { mergeSegments } from '@/lib/day-segments';
import { getSiteMinute, useNowSelector } from '@/lib/time';
import { getDayPercentage, HOUR_AXIS_LABELS } from '@/lib/time-window';

/** A gap of this length is narrower than half a point on a phone. */
const MAX_UNDRAWN_GAP_MINUTES = 2;
const LEGEND_TRACKS = [...RECORDED_TRACKS, 'litWhileEmpty'] as const;

type TrackBarProps = { name: keyof typeof TRACK_COLORS; track: TimelineTrack; className: string };

function TrackBar({ name, track, className }: TrackBarProps) {
  return (
    <View className={cn('overflow-hidden rounded-[6px] bg-fill', className)}>
      {mergeSegments(track.segments, MAX_UNDRAWN_GAP_MINUTES).map(({ startMinute, endMinute }) => (
        <View
          key={startMinute}
          className={cn('absolute h-full min-w-px rounded-[2px]', TRACK_COLORS[name])}
          style={{
            left: getDayPercentage(startMinute),
            width: getDayPercentage(endMinute - startMinute),
          }}
        />
      ))}
    </View>
  );
}

function NowMarker({ utcOffsetMinutes }: { utcOffsetMinutes: number }) {
  const currentMinute = useNowSelector((now) => getSiteMinute(utcOffsetMinutes, now));

  return (
    <View
      className="absolute -top-1 -bottom-1 -ml-px w-0.75 rounded-full bg-foreground"
      style={{ left: getDayPercentage(currentMinute) }}
    />
  );
}

function LegendItem({ label, swatchClassName }: { label: string; swatchClassName: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('h-2.5 w-2.5 rounded-full', swatchClassName)} />
      <Text variant="micro" color="muted">
        {label}
      </Text>
    </View>
  );
}

type TimelineChartProps = { siteId: string; timeline: ZoneTimeline; isCompact?: boolean };

/** Draws one day's occupied, lit and lit-while-empty periods on a shared 24-hour axis. */
export function TimelineChart({ siteId, timeline, isCompact }: TimelineChartProps) {
  const { t } = useTranslation();
  const { today, utcOffsetMinutes } = useSiteClock(siteId);
  const isToday = timeline.date === today;
  const description = RECORDED_TRACKS.map((name) =>
    t('occupancy.timeline.description', {
      track: t(`occupancy.timeline.tracks.${name}`),
      periods: formatTrackPeriods(timeline[name], t).join(', '),
    }),
  ).join('. ');

  return (
    <View accessible role="img" aria-label={description} className="gap-2">
      <View className="gap-1">
        {RECORDED_TRACKS.map((name) => (
          <TrackBar
            key={name}
            name={name}
            track={timeline[name]}
            className={isCompact ? 'h-4' : 'h-11'}
          />
        ))}
        <TrackBar
          name="litWhileEmpty"
          track={buildLitWhileEmptyTrack(timeline)}
          className={isCompact ? 'h-1.5' : 'h-3'}
        />
        {isToday && <NowMarker utcOffsetMinutes={utcOffsetMinutes} />}
      </View>
      <View className="flex-row justify-between">
        {HOUR_AXIS_LABELS.map((label) => (
          <Text key={label} variant="micro" color="muted" isTabular>
            {label}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
        {LEGEND_TRACKS.map((name) => (
          <LegendItem
            key={name}
            label={t(`occupancy.timeline.tracks.${name}`)}
            swatchClassName={TRACK_COLORS[name]}
          />
        ))}
        {isToday && !isCompact && (
          <LegendItem label={t('occupancy.timeline.now')} swatchClassName="w-0.75 bg-foreground" />
        )}
      </View>
    </View>
  );
}
