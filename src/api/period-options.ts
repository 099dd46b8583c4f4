const CURRENT_PERIOD_OPTIONS = { refetchInterval: 60_000 };
const PAST_PERIOD_OPTIONS = { gcTime: 5 * 60_000 };

/** Returns query options that poll and persist only the current period, which has no `date`. */
export function getPeriodOptions(date: string | undefined) {
  return date ? PAST_PERIOD_OPTIONS : CURRENT_PERIOD_OPTIONS;
}
