import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Text } from '@/components/ui';
import { formatWeekday, getSiteMinute, getWeekday, useNowSelector, useSiteToday } from '@/lib/time';
import {
  formatClockTime,
  getDayPercentage,
  HOUR_AXIS_LABELS,
  MINUTES_PER_DAY,
} from '@/lib/time-window';

const DAY_LABEL_WIDTH = 36;
const SEGMENT_COLORS = {
  neutral: 'bg-muted/60',
  success: 'bg-chart-lime',
  info: 'bg-chart-blue',
  secondary: 'bg-chart-violet',
  warning: 'bg-chart-amber',
  danger: 'bg-danger',
  scene: 'bg-chart-pink',
  closed: 'border border-chart-amber bg-warning-surface',
};

export type Segment = {
  startMinute: number;
  endMinute: number;
  tone?: keyof typeof SEGMENT_COLORS;
  /** Names the meaning of `tone` for screen readers and the legend. */
  label?: string;
};

type Day = { date: string; segments: readonly Segment[] };

function describeSegment({ startMinute, endMinute, label }: Segment, t: TFunction): string {
  const times =
    endMinute - startMinute === MINUTES_PER_DAY
      ? t('time.allDay')
      : t('time.timeRange', { from: formatClockTime(startMinute), to: formatClockTime(endMinute) });
  return label ? `${label} ${times}` : times;
}

/** `currentMinute` is undefined unless the row is today's. */
function DayRow({
  date,
  segments,
  currentMinute,
  labelWidth,
}: Day & { currentMinute?: number; labelWidth: number }) {
  const { t } = useTranslation();
  const isToday = currentMinute !== undefined;
  const weekday = getWeekday(date);
  const description = t(isToday ? 'time.week.today' : 'time.week.day', {
    day: formatWeekday(weekday, 'long'),
    segments:
      segments.map((segment) => describeSegment(segment, t)).join(', ') ||
      t('time.week.noSegments'),
  });

  return (
    <View accessible role="img" aria-label={description} className="flex-row items-center">
      <Text variant="micro" color={isToday ? 'foreground' : 'muted'} style={{ width: labelWidth }}>
        {formatWeekday(weekday)}
      </Text>
      <View className="h-4 flex-1 rounded-[6px] bg-fill">
        {segments.map(({ startMinute, endMinute, tone = 'success' }) => (
          <View
            key={startMinute}
            className={cn('absolute h-4 min-w-1 rounded-[6px]', SEGMENT_COLORS[tone])}
            style={{
              left: getDayPercentage(startMinute),
              width: getDayPercentage(endMinute - startMinute),
            }}
          />
        ))}
        {isToday && (
          <View
            className="absolute -top-0.75 -ml-px h-5.5 w-0.75 rounded-full bg-foreground"
            style={{ left: getDayPercentage(currentMinute) }}
          />
        )}
      </View>
    </View>
  );
}

function Legend({ days }: { days: readonly Day[] }) {
  const segments = days.flatMap((day) => day.segments);
  const tonesByLabel = new Map(segments.map(({ label, tone = 'success' }) => [label, tone]));

  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1 pt-1">
      {[...tonesByLabel].map(([label, tone]) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <View className={cn('size-2.5 rounded-full', SEGMENT_COLORS[tone])} />
          <Text variant="micro" color="muted" numberOfLines={1} className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

type WeekStripProps = { days: readonly Day[]; utcOffsetMinutes: number; hasLegend?: boolean };

/** Draws one 24-hour row per day, with a marker at the site's current time. */
export function WeekStrip({ days, utcOffsetMinutes, hasLegend }: WeekStripProps) {
  const today = useSiteToday(utcOffsetMinutes);
  const currentMinute = useNowSelector((now) => getSiteMinute(utcOffsetMinutes, now));
  const labelWidth = DAY_LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <View className="gap-1.5">
      {days.map((day) => (
        <DayRow
          key={day.date}
          {...day}
          currentMinute={day.date === today ? currentMinute : undefined}
          labelWidth={labelWidth}
        />
      ))}
      <View aria-hidden className="flex-row justify-between" style={{ marginLeft: labelWidth }}>
        {HOUR_AXIS_LABELS.map((label) => (
          <Text key={label} variant="micro" color="muted" isTabular>
            {label}
          </Text>
        ))}
      </View>
      {hasLegend && <Legend days={days} />}
    </View>
  );
}
