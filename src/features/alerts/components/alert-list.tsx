import { RefreshControl } from 'react-native';

import type { AlertKind, AlertState } from '@/api/generated';
import { DayGroupedList } from '@/components/day-grouped-list';
import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { ScreenScrollView } from '@/components/ui';
import { AlertRow } from '@/features/alerts/components/alert-row';
import { AlertsEmptyState } from '@/features/alerts/components/alerts-empty-state';
import { EarlierAlerts } from '@/features/alerts/components/earlier-alerts';
import { NoOpenAlertsState } from '@/features/alerts/components/no-open-alerts-state';
import { OpenAlertList } from '@/features/alerts/components/open-alert-list';
import { useAlerts } from '@/features/alerts/hooks/use-alerts';
import { NotificationPrompt } from '@/features/notifications/components/notification-prompt';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { formatSiteTime } from '@/lib/time';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

type AlertListProps = {
  siteId: string;
  state: AlertState;
  kind: AlertKind | undefined;
  onClearKind: () => void;
  onShowAcknowledged: () => void;
};

export function AlertList({
  siteId,
  state,
  kind,
  onClearKind,
  onShowAcknowledged,
}: AlertListProps) {
  const refreshProps = usePullToRefresh();
  const { today } = useSiteClock(siteId);
  const query = useAlerts({ siteId, state, kind });
  // Live events can empty the loaded pages while later pages remain.
  const hasAlerts = Boolean(query.data?.length) || query.hasNextPage;
  const earlierAlerts = <EarlierAlerts siteId={siteId} kind={kind} />;

  if (!hasAlerts) {
    return (
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        {state === 'open' && <NotificationPrompt />}
        <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {() => (
            <>
              {state === 'open' && !kind ? (
                <NoOpenAlertsState siteId={siteId} onShowAcknowledged={onShowAcknowledged} />
              ) : (
                <AlertsEmptyState
                  state={state}
                  isFiltered={Boolean(kind)}
                  onClearFilter={onClearKind}
                />
              )}
              {state === 'open' && earlierAlerts}
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    );
  }
  return state === 'open' ? (
    <OpenAlertList query={query} footer={earlierAlerts} />
  ) : (
    <DayGroupedList
      query={query}
      today={today}
      renderEntry={(alert) => (
        <AlertRow alert={alert} sectionDate={formatSiteTime(alert.at, 'YYYY-MM-DD')} />
      )}
    />
  );
}
