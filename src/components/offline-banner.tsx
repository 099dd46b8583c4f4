import { notifyManager, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type OfflineBannerProps = { className?: string };

/** Returns when the oldest data in use was last known to be current, in epoch milliseconds. */
function useLastUpdateTime(): number | undefined {
  const queryCache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );

  return useSyncExternalStore(subscribeToCache, () => {
    const updateTimes = queryCache
      .findAll({ type: 'active' })
      .filter(({ state }) => state.data !== undefined)
      .map(({ state }) => state.dataUpdatedAt);
    return updateTimes.length > 0 ? Math.min(...updateTimes) : undefined;
  });
}

function LastUpdatedBanner({ className }: OfflineBannerProps) {
  const { t } = useTranslation();
  const lastUpdateTime = useLastUpdateTime();
  const lines: string[] = [t('errors.offline.controlsDisabled')];

  if (lastUpdateTime) {
    const updatedAt = dayjs(lastUpdateTime);
    const key = updatedAt.isSame(dayjs(), 'day') ? 'lastUpdatedToday' : 'lastUpdatedEarlier';
    const values = {
      date: updatedAt.format(t('time.dateFormat')),
      time: updatedAt.format('HH:mm'),
    };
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
