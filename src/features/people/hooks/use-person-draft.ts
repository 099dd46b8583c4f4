import { useState } from 'react';

import type { PatchedMembershipRights } from '@/api/generated';
import { useUpdatePerson } from '@/features/people/hooks/use-person-mutations';

/** Holds a sheet's unsaved changes to a membership. Closing the sheet discards them. */
export function usePersonDraft(membershipId: string, onClose: () => void) {
  const [draft, setDraft] = useState<PatchedMembershipRights>({});
  const mutation = useUpdatePerson();

  function closeSheet() {
    setDraft({});
    mutation.reset();
    onClose();
  }

  function saveDraft() {
    mutation.mutate({ path: { membershipId }, body: draft }, { onSuccess: closeSheet });
  }

  return { draft, setDraft, mutation, saveDraft, closeSheet };
}
