import type { TFunction } from 'i18next';

import type { Schedule } from '@/api/generated';
import { formatTimeWindow, type TimeWindow } from '@/lib/time-window';

export type ScheduleTimes = Pick<Schedule, 'days' | 'start' | 'end' | 'endsNextDay'>;

export function getScheduleWindow({ days, start, end, endsNextDay }: ScheduleTimes): TimeWindow {
  return { days, from: start, to: end, endsNextDay };
}

/** Returns, for example, "Mon–Fri 08:00 – 19:00". */
export function formatScheduleWindow(schedule: ScheduleTimes, t: TFunction): string {
  return formatTimeWindow(getScheduleWindow(schedule), t);
}
