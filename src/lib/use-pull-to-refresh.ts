import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

type RefreshProps = { refreshing: boolean; onRefresh: () => void };

/** Returns `RefreshControl` props that refetch the active queries. */
export function usePullToRefresh(): RefreshProps {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  function refreshQueries() {
    setRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: refreshQueries };
}
