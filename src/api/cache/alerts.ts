import type { QueryClient } from '@tanstack/react-query';

import { updateQuery } from '@/api/cache/update-query';
import type { Alert, AlertPage, ListAlertsData } from '@/api/generated';
import {
  getAlertOptions,
  type listAlertsInfiniteOptions,
  listAlertsInfiniteQueryKey,
  listSitesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages, insertByTime } from '@/api/pages';

export type AlertFilters = Omit<NonNullable<ListAlertsData['query']>, 'cursor'>;

type ListQueryKey = ReturnType<typeof listAlertsInfiniteOptions>['queryKey'];

const FILTER_FIELDS = ['siteId', 'state', 'kind'] as const;

function getListQueryKeys(queryClient: QueryClient): ListQueryKey[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listAlertsInfiniteQueryKey() })
    .map((query) => query.queryKey as ListQueryKey);
}

/** Returns the highest revision of an alert that any query holds. */
export function findCachedAlert(queryClient: QueryClient, alertId: string): Alert | undefined {
  const detail = queryClient.getQueryData(getAlertOptions({ path: { alertId } }).queryKey);
  return getListQueryKeys(queryClient)
    .flatMap((queryKey) => queryClient.getQueryData(queryKey) ?? [])
    .flatMap((list) => flattenPages(list))
    .concat(detail ?? [])
    .filter(({ id }) => id === alertId)
    .sort((first, second) => second.revision - first.revision)[0];
}

function applyAlert(pages: AlertPage[], alert: Alert, filters: AlertFilters): AlertPage[] {
  const isMatch = FILTER_FIELDS.every(
    (field) => !filters[field] || filters[field] === alert[field],
  );
  const isOutdated = ({ id, revision }: Alert) => id === alert.id && revision < alert.revision;
  const replacement = isMatch ? [alert] : [];
  const updatedPages = pages.map((page) => ({
    ...page,
    results: page.results.flatMap((cached) => (isOutdated(cached) ? replacement : cached)),
  }));
  return isMatch ? insertByTime(updatedPages, alert) : updatedPages;
}

/** Moves `alert` into the lists that it matches. A new state refetches the sites' open counts. */
export function storeAlert(queryClient: QueryClient, alert: Alert): void {
  const cachedAlert = findCachedAlert(queryClient, alert.id);
  if (cachedAlert && cachedAlert.revision > alert.revision) {
    return;
  }
  updateQuery(queryClient, getAlertOptions({ path: { alertId: alert.id } }), (cached) =>
    cached && cached.revision > alert.revision ? cached : alert,
  );
  for (const queryKey of getListQueryKeys(queryClient)) {
    const filters = queryKey[0].query ?? {};
    updateQuery(
      queryClient,
      { queryKey },
      (list) => list && { ...list, pages: applyAlert(list.pages, alert, filters) },
    );
  }
  const isRepeat = cachedAlert?.state === alert.state && cachedAlert.count < alert.count;
  if (!isRepeat) {
    void queryClient.invalidateQueries({ queryKey: listSitesQueryKey() });
  }
}
