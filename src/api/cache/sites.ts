import type { QueryClient } from '@tanstack/react-query';

import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { Site } from '@/api/generated';
import { listSitesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function storeSite(queryClient: QueryClient, site: Site): void {
  updateList(queryClient, listSitesOptions(), (cached) => mergeEntities(cached, [site]));
}

export function removeSite(queryClient: QueryClient, siteId: string): void {
  updateList(queryClient, listSitesOptions(), (sites) => sites.filter(({ id }) => id !== siteId));
}
