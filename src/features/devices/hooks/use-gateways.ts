import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Gateway } from '@/api/generated';
import { listGatewaysOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useGateways(siteId: string): UseQueryResult<Gateway[]> {
  return useQuery(listGatewaysOptions({ path: { siteId } }));
}
