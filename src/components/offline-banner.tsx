import { notifyManager, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline, useLastSyncTime } from '@/lib/connection';

type OfflineBannerProps = { className?: string };

/**
 * Returns the time at which the oldest data in use was current, in epoch milliseconds. Live events
 * keep a query current until the last sync, unless it was invalidated and not refetched.
 */
function useLastUpdateTime(): number | undefined {
  const queryCache = useQueryClient().getQueryCache();
  const lastSyncTime = useLastSyncTime();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );

  return useSyncExternalStore(subscribeToCache, () => {
    const fetchTimes = queryCache
      .findAll({ type: 'active' })
      .filter(({ state }) => state.isInvalidated && state.data !== undefined)
      .map(({ state }) => state.dataUpdatedAt);
    return lastSyncTime && Math.min(lastSyncTime, ...fetchTimes);
  });
}

function LastUpdatedBanner({ className }: OfflineBannerProps) {
  const { t } = useTranslation();
  const lastUpdateTime = useLastUpdateTime();
  const lines: string[] = [t('errors.offline.controlsDisabled')];

  if (lastUpdateTime) {
    const updatedAt = dayjs(lastUpdateTime);
    const key = updatedAt.isSame(dayjs(), 'day') ? 'lastUpdatedToday' : 'lastUpdatedEarlier';
    const values = { date: updatedAt.format('D MMM'), time: updatedAt.format('HH:mm') };
    lines.unshift(t(`errors.offline.${key}`, values));
  }

  return (
    <Banner
      icon="cloud-off-outline"
      title={t('errors.offline.bannerTitle')}
      message={lines.join('\n')}
      className={className}
    />
  );
}

export function OfflineBanner(props: OfflineBannerProps) {
  return useIsOnline() ? null : <LastUpdatedBanner {...props} />;
}
