import type { TFunction } from 'i18next';

import type { TimelineTrack, ZoneTimeline } from '@/api/generated';
import { mergeSegments, subtractSegments } from '@/lib/day-segments';
import { formatClockTime } from '@/lib/time-window';

/** A motion sensor reports many short periods, which are unreadable as text unless merged. */
export const MAX_UNLISTED_GAP_MINUTES = 10;
export const RECORDED_TRACKS = ['occupied', 'lit'] as const;
export const TRACK_COLORS = {
  occupied: 'bg-chart-lime',
  lit: 'bg-chart-amber',
  litWhileEmpty: 'bg-danger',
};

export function buildLitWhileEmptyTrack({ lit, occupied }: ZoneTimeline): TimelineTrack {
  const segments = subtractSegments(lit.segments, occupied.segments);
  const minutes = segments.reduce(
    (sum, { startMinute, endMinute }) => sum + endMinute - startMinute,
    0,
  );
  // Segments are truncated to whole minutes, so their sum can exceed the exact lit total.
  return { segments, totalMinutes: Math.min(minutes, lit.totalMinutes) };
}

/** Returns, for example, ["08:00 – 12:00", "13:05"]. */
export function formatTrackPeriods({ segments }: TimelineTrack, t: TFunction): string[] {
  const periods = mergeSegments(segments, MAX_UNLISTED_GAP_MINUTES).map((segment) => {
    const from = formatClockTime(segment.startMinute);
    const to = formatClockTime(segment.endMinute);
    return from === to ? from : t('time.timeRange', { from, to });
  });
  return periods.length > 0 ? periods : [t('occupancy.timeline.noPeriods')];
}
