import type { TFunction } from 'i18next';

import type { ClosedDay, Scene, Schedule, ZoneMode } from '@/api/generated';
import type { Segment } from '@/components/week-strip';
import { includesDate } from '@/features/schedules/closed-days';
import { formatScheduleTarget } from '@/features/schedules/schedule-target';
import type { ScheduleTimes } from '@/features/schedules/schedule-window';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';
import { subtractSegments } from '@/lib/day-segments';
import { addDays, getWeekday } from '@/lib/time';
import { MINUTES_PER_DAY, parseClockTime, WEEK_DAYS } from '@/lib/time-window';

const WHOLE_DAY = { startMinute: 0, endMinute: MINUTES_PER_DAY };

type WeekSources = {
  schedules: readonly Schedule[];
  closedDays: readonly ClosedDay[];
  scenes: readonly Scene[];
};

/** Returns the parts of `schedule` on `date`, including the end of the previous day's window. */
function listMinuteRanges(
  { days, start, end, endsNextDay }: ScheduleTimes,
  date: string,
): Segment[] {
  const endMinute = parseClockTime(end);
  const ranges: Segment[] = [];
  if (endsNextDay && endMinute > 0 && days.includes(getWeekday(addDays(date, -1)))) {
    ranges.push({ startMinute: 0, endMinute });
  }
  if (days.includes(getWeekday(date))) {
    ranges.push({
      startMinute: parseClockTime(start),
      endMinute: endsNextDay ? MINUTES_PER_DAY : endMinute,
    });
  }
  return ranges;
}

function buildSegments(
  { schedules, closedDays, scenes }: WeekSources,
  date: string,
  t: TFunction,
): Segment[] {
  const closedDay = closedDays.find((candidate) => includesDate(candidate, date));
  // A closed day replaces every schedule except an Anti-theft one.
  const segments = schedules
    .filter(({ enabled, targetMode }) => enabled && (!closedDay || targetMode === 'antitheft'))
    .flatMap((schedule) =>
      listMinuteRanges(schedule, date).map<Segment>((range) => ({
        ...range,
        tone: schedule.targetMode ? MODE_APPEARANCES[schedule.targetMode].tone : 'scene',
        label: formatScheduleTarget(schedule, scenes, t),
      })),
    );
  if (closedDay) {
    const label = t('schedules.closedDays.segmentLabel', { name: closedDay.name });
    for (const range of subtractSegments([WHOLE_DAY], segments)) {
      segments.push({ ...range, tone: 'closed', label });
    }
  }
  return segments.sort((first, second) => first.startMinute - second.startMinute);
}

function listWeekDates(today: string): string[] {
  const monday = addDays(today, -WEEK_DAYS.indexOf(getWeekday(today)));
  return WEEK_DAYS.map((_day, index) => addDays(monday, index));
}

/** Returns the `WeekStrip` days, Monday to Sunday, of the week that contains `today`. */
export function buildWeekDays(sources: WeekSources, today: string, t: TFunction) {
  return listWeekDates(today).map((date) => ({ date, segments: buildSegments(sources, date, t) }));
}

/** Returns the `WeekStrip` days of one unsaved schedule. */
export function buildPreviewDays(times: ScheduleTimes, mode: ZoneMode, today: string) {
  const { tone } = MODE_APPEARANCES[mode];
  return listWeekDates(today).map((date) => ({
    date,
    segments: listMinuteRanges(times, date).map((range) => ({ ...range, tone })),
  }));
}
