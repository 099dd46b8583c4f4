import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { Button } from '@/components/ui';
import type { useRevokePerson } from '@/features/people/hooks/use-person-mutations';
import { getRevocationKey } from '@/features/people/revocation';
import { useIsOnline } from '@/lib/connection';

type RevokeButtonProps = { person: Membership; mutation: ReturnType<typeof useRevokePerson> };

/** Revokes a member or cancels an invitation, after confirmation. */
export function RevokeButton({ person, mutation }: RevokeButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const key = getRevocationKey(person);
  const message = t(`${key}.message`);
  const isActiveManager = person.status === 'active' && person.role === 'manager';

  return (
    <>
      <Button
        variant="danger"
        label={t(`${key}.action`)}
        onPress={() => setIsConfirming(true)}
        isDisabled={!isOnline}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${key}.title`, { name: person.displayName })}
        message={isActiveManager ? t('people.revoke.managerMessage', { message }) : message}
        confirmLabel={t(`${key}.confirm`)}
        cancelLabel={t(`${key}.cancel`)}
        onConfirm={() => mutation.mutate({ path: { membershipId: person.id } })}
        mutation={mutation}
      />
    </>
  );
}
