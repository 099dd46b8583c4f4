import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Site } from '@/api/generated';
import { listSitesOptions } from '@/api/generated/@tanstack/react-query.gen';

/** The result's data is null when the user is not a member of `siteId`. */
export function useSite(siteId: string): UseQueryResult<Site | null> {
  return useQuery({
    ...listSitesOptions(),
    select: (sites) => sites.find((site) => site.id === siteId) ?? null,
  });
}

export function useCanManageSite(siteId: string): boolean {
  const role = useSite(siteId).data?.role;
  return role === 'owner' || role === 'manager';
}
