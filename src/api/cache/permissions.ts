import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import { isPermissionError } from '@/api/errors';
import type { Site } from '@/api/generated';
import {
  listAccessGroupsQueryKey,
  listDoorGrantsQueryKey,
  listDoorsQueryKey,
  listMembershipsQueryKey,
  listSitesOptions,
  listSitesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

const MEMBERSHIP_DETAIL_KEY = [{ _id: 'getMembership' }];
// These keys hold no site id, so they match the queries of every site.
const UNSCOPED_KEYS = [
  MEMBERSHIP_DETAIL_KEY,
  [{ _id: 'getAlert' }],
  [{ _id: 'getDeviceHistory' }],
  [{ _id: 'getZone' }],
  [{ _id: 'getZoneSuggestions' }],
  [{ _id: 'getZoneTimeline' }],
  [{ _id: 'listZoneActivity' }],
];

function isSiteQuery(query: Query, siteId: string): boolean {
  const queryKeys = [[{ path: { siteId } }], [{ query: { siteId } }], ...UNSCOPED_KEYS];
  return queryKeys.some((queryKey) => matchQuery({ queryKey }, query));
}

function removeSiteQueries(queryClient: QueryClient, siteId: string): void {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ predicate: (query) => isSiteQuery(query, siteId) })) {
    // Removal alone does not notify observers, and `resetQueries` would refetch refused queries.
    query.reset();
    queryCache.remove(query);
  }
}

/** Refetches a site's people, groups, grants and doors. */
export async function invalidateAccessQueries(
  queryClient: QueryClient,
  siteId: string,
): Promise<void> {
  const path = { siteId };
  const queryKeys = [
    MEMBERSHIP_DETAIL_KEY,
    listMembershipsQueryKey({ path }),
    listAccessGroupsQueryKey({ path }),
    listDoorGrantsQueryKey({ path }),
    listDoorsQueryKey({ path }),
  ];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Refetches the user's role first, so that no request is sent that the new role may not make. */
export async function invalidateSite(queryClient: QueryClient, siteId: string): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: listSitesQueryKey(), refetchType: 'all' });
  await queryClient.invalidateQueries({ predicate: (query) => isSiteQuery(query, siteId) });
}

function hasSameVisibility(site: Site, other: Site): boolean {
  return site.id === other.id && (site.role === 'occupant') === (other.role === 'occupant');
}

/**
 * Removes a site's queries, and thereby their persisted copies, when the site list shows that the
 * user left the site or changed to or from occupant. A permission error refetches that list.
 */
export function watchPermissions(queryClient: QueryClient): void {
  let knownSites: Site[] = [];

  function handleSiteListChange(): void {
    const previousSites = knownSites;
    const sites = queryClient.getQueryData(listSitesOptions().queryKey);
    knownSites = sites ?? [];
    for (const previousSite of previousSites) {
      if (sites && !sites.some((site) => hasSameVisibility(site, previousSite))) {
        removeSiteQueries(queryClient, previousSite.id);
      }
    }
  }

  function handleError(error: unknown): void {
    if (isPermissionError(error)) {
      void queryClient.invalidateQueries({ queryKey: listSitesQueryKey() });
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (matchQuery({ queryKey: listSitesQueryKey() }, event.query)) {
      handleSiteListChange();
    } else if (event.type === 'updated' && event.action.type === 'error') {
      handleError(event.action.error);
    }
  });
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error') {
      handleError(event.action.error);
    }
  });
}
