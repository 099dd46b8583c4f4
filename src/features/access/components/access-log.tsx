import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { AccessLogFilters } from '@/api/cache';
import { DayGroupedList } from '@/components/day-grouped-list';
import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, ScreenScrollView } from '@/components/ui';
import { AccessEventRow } from '@/features/access/components/access-event-row';
import { AccessLogToolbar } from '@/features/access/components/access-log-toolbar';
import { useAccessLog } from '@/features/access/hooks/use-access-events';
import { useCanManageSite } from '@/features/sites/hooks/use-site';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

type AccessLogProps = { siteId: string; initialFilters?: AccessLogFilters };

export function AccessLog({ siteId, initialFilters = {} }: AccessLogProps) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const { today } = useSiteClock(siteId);
  const canManageSite = useCanManageSite(siteId);
  const [filters, setFilters] = useState(initialFilters);
  const logQuery = useAccessLog(siteId, filters);
  const latestEvent = logQuery.data?.[0];
  const hasFilters = Object.values(filters).some(Boolean);
  const emptyKey = hasFilters ? 'noMatches' : 'empty';
  const clearAction = {
    label: t('access.filters.clearAll'),
    variant: 'card',
    onPress: () => setFilters({}),
  } as const;

  return (
    <>
      <AccessLogToolbar
        siteId={siteId}
        filters={filters}
        latestEvent={latestEvent}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
      {latestEvent ? (
        // The key resets the scroll position when the filters change.
        <DayGroupedList
          key={JSON.stringify(filters)}
          query={logQuery}
          today={today}
          renderEntry={(event) => <AccessEventRow event={event} isPersonHidden={!canManageSite} />}
        />
      ) : (
        <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
          <QueryView query={logQuery} skeleton={<ListSkeleton rowCount={7} />}>
            {() => (
              <EmptyState
                artwork={<DeviceImage type="door" size={120} />}
                title={t(`access.log.${emptyKey}.title`)}
                message={t(`access.log.${emptyKey}.message`)}
                action={hasFilters ? clearAction : undefined}
              />
            )}
          </QueryView>
        </ScreenScrollView>
      )}
    </>
  );
}
