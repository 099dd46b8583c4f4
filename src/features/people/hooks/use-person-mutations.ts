import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateAccessQueries } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import type { MembershipDetail } from '@/api/generated';
import {
  createInvitationsMutation,
  getMembershipOptions,
  listSitesQueryKey,
  resendInvitationMutation,
  revokeMembershipMutation,
  transferOwnershipMutation,
  updateMembershipMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/components/ui';

// No mutation awaits its invalidation: a list refetches every loaded page in sequence.

function storePerson(queryClient: QueryClient, person: MembershipDetail): void {
  const { queryKey } = getMembershipOptions({ path: { membershipId: person.id } });
  queryClient.setQueryData(queryKey, person);
  void invalidateAccessQueries(queryClient, person.siteId);
}

export function useCreateInvitations() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createInvitationsMutation(),
    onSuccess: (_, { path }) => void invalidateAccessQueries(queryClient, path.siteId),
  });
}

export function useResendInvitation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    ...resendInvitationMutation(),
    onSuccess: (person) => {
      storePerson(queryClient, person);
      showToast({ title: t('people.invitation.resent'), message: person.email });
    },
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: t('people.invitation.resendFailed'),
        message: getErrorMessage(error),
      }),
  });
}

export function useUpdatePerson() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateMembershipMutation(),
    onSuccess: (person) => storePerson(queryClient, person),
  });
}

export function useRevokePerson(siteId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    ...revokeMembershipMutation(),
    onSuccess: () => void invalidateAccessQueries(queryClient, siteId),
  });
}

export function useTransferOwnership(siteId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    ...transferOwnershipMutation(),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: listSitesQueryKey() });
      void invalidateAccessQueries(queryClient, siteId);
    },
  });
}
