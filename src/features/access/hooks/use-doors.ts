import { useQuery } from '@tanstack/react-query';

import { listDoorsOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useDoors(siteId: string) {
  return useQuery(listDoorsOptions({ path: { siteId } }));
}
