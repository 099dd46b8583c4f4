import { useQueryClient } from '@tanstack/react-query';

import { updateQuery } from '@/api/cache/update-query';
import type { User } from '@/api/generated';
import { getCurrentUserOptions } from '@/api/generated/@tanstack/react-query.gen';

const OPERATIONS_WITH_PROFILES = ['listMemberships', 'getMembership', 'listAccessEvents'];

/** Returns a function that updates the cached user and refetches the queries that show them. */
export function useStoreProfile(): (changes: Partial<User>) => void {
  const queryClient = useQueryClient();

  return (changes) => {
    updateQuery(queryClient, getCurrentUserOptions(), (user) => user && { ...user, ...changes });
    for (const operationId of OPERATIONS_WITH_PROFILES) {
      void queryClient.invalidateQueries({ queryKey: [{ _id: operationId }] });
    }
  };
}
