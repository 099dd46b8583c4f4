import { useQuery } from '@tanstack/react-query';

import { listAccessGroupsOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useGroups(siteId: string) {
  return useQuery(listAccessGroupsOptions({ path: { siteId } }));
}

/** Selects one group from the site's list. `data` is null if the list does not contain it. */
export function useGroup(siteId: string, groupId: string) {
  return useQuery({
    ...listAccessGroupsOptions({ path: { siteId } }),
    select: (groups) => groups.find((group) => group.id === groupId) ?? null,
  });
}
