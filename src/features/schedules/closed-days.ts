import type { ClosedDay } from '@/api/generated';

export function includesDate({ firstDate, lastDate }: ClosedDay, date: string): boolean {
  return firstDate <= date && date <= lastDate;
}

/** Returns the closed days that have not ended before `today`, earliest first. */
export function listUpcomingClosedDays(
  closedDays: readonly ClosedDay[],
  today: string,
): ClosedDay[] {
  return closedDays
    .filter((closedDay) => closedDay.lastDate >= today)
    .sort((first, second) => first.firstDate.localeCompare(second.firstDate));
}
