import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateAccessQueries } from '@/api/cache';
import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { AccessGroup } from '@/api/generated';
import {
  createAccessGroupMutation,
  deleteAccessGroupMutation,
  listAccessGroupsOptions,
  updateAccessGroupMutation,
} from '@/api/generated/@tanstack/react-query.gen';

export function useGroupMutations(siteId: string) {
  const queryClient = useQueryClient();
  const invalidateQueries = () => void invalidateAccessQueries(queryClient, siteId);

  // A new group's page opens before the refetch completes.
  function storeGroup(group: AccessGroup) {
    updateList(queryClient, listAccessGroupsOptions({ path: { siteId } }), (groups) =>
      mergeEntities(groups, [group]),
    );
    invalidateQueries();
  }

  return {
    createGroup: useMutation({ ...createAccessGroupMutation(), onSuccess: storeGroup }),
    updateGroup: useMutation({ ...updateAccessGroupMutation(), onSuccess: storeGroup }),
    deleteGroup: useMutation({ ...deleteAccessGroupMutation(), onSuccess: invalidateQueries }),
  };
}
