import { useTranslation } from 'react-i18next';

import { formatElapsedTime, useNowSelector } from '@/lib/time';

const JUST_NOW_DURATION_MS = 60_000;

/** Returns "Just now" or "2 min ago" for `timestamp`, and re-renders when that text changes. */
export function useAlertAge(timestamp: string): string {
  const { t } = useTranslation();

  return useNowSelector((now) =>
    now - Date.parse(timestamp) < JUST_NOW_DURATION_MS
      ? t('alerts.justNow')
      : t('alerts.age', { duration: formatElapsedTime(timestamp, now, t) }),
  );
}
