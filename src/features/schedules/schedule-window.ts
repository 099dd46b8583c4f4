import type { TFunction } from 'i18next';

import type { Schedule } from '@/api/generated';
import { formatTimeWindow, type TimeWindow } from '@/lib/time-window';

export function getScheduleWindow({ days, start, end, endsNextDay }: Schedule): TimeWindow {
  return { days, from: start, to: end, endsNextDay };
}

/** Returns, for example, "Mon–Fri 08:00 – 19:00". */
export function formatScheduleWindow(schedule: Schedule, t: TFunction): string {
  return formatTimeWindow(getScheduleWindow(schedule), t);
}
