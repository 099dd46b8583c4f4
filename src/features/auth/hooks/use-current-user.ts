import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { User } from '@/api/generated';
import { getCurrentUserOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useCurrentUser(): UseQueryResult<User> {
  return useQuery(getCurrentUserOptions());
}
