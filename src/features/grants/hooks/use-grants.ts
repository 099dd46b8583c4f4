import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateAccessQueries } from '@/api/cache';
import {
  createDoorGrantsMutation,
  deleteDoorGrantMutation,
  listDoorGrantsOptions,
  updateDoorGrantMutation,
} from '@/api/generated/@tanstack/react-query.gen';

export function useGroupGrants(siteId: string, groupId: string) {
  return useQuery(listDoorGrantsOptions({ path: { siteId }, query: { groupId } }));
}

export function useGrantMutations(siteId: string) {
  const queryClient = useQueryClient();
  const onSuccess = () => void invalidateAccessQueries(queryClient, siteId);

  return {
    createGrants: useMutation({ ...createDoorGrantsMutation(), onSuccess }),
    updateGrant: useMutation({ ...updateDoorGrantMutation(), onSuccess }),
    deleteGrant: useMutation({ ...deleteDoorGrantMutation(), onSuccess }),
  };
}
