import type { TFunction } from 'i18next';

import type { ClosedDay, Scene, Schedule } from '@/api/generated';
import type { Segment } from '@/components/week-strip';
import { includesDate } from '@/features/schedules/closed-days';
import { formatScheduleTarget } from '@/features/schedules/schedule-target';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';
import { addDays, getWeekday } from '@/lib/time';
import { MINUTES_PER_DAY, parseClockTime, WEEK_DAYS } from '@/lib/time-window';

type WeekSources = {
  schedules: readonly Schedule[];
  closedDays: readonly ClosedDay[];
  scenes: readonly Scene[];
};

/** Returns the parts of `schedule` on `date`, including the end of the previous day's window. */
function listMinuteRanges({ days, start, end, endsNextDay }: Schedule, date: string): Segment[] {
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
  if (closedDay) {
    const label = t('schedules.closedDays.segmentLabel', { name: closedDay.name });
    return [{ startMinute: 0, endMinute: MINUTES_PER_DAY, tone: 'closed', label }];
  }
  return schedules
    .filter((schedule) => schedule.enabled)
    .flatMap((schedule) =>
      listMinuteRanges(schedule, date).map<Segment>((range) => ({
        ...range,
        tone: schedule.targetMode ? MODE_APPEARANCES[schedule.targetMode].tone : 'scene',
        label: formatScheduleTarget(schedule, scenes, t),
      })),
    )
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** Returns the `WeekStrip` days, Monday to Sunday, of the week that contains `today`. */
export function buildWeekDays(sources: WeekSources, today: string, t: TFunction) {
  const monday = addDays(today, -WEEK_DAYS.indexOf(getWeekday(today)));
  return WEEK_DAYS.map((_day, index) => {
    const date = addDays(monday, index);
    return { date, segments: buildSegments(sources, date, t) };
  });
}
