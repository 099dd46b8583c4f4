import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorGrant } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { Button, showToast } from '@/components/ui';
import { formatGrantTerms } from '@/features/grants/grant-terms';
import { useGrantMutations } from '@/features/grants/hooks/use-grants';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useIsOnline } from '@/lib/connection';

type DeleteGrantButtonProps = {
  siteId: string;
  grant: DoorGrant;
  holderName: string;
  onDeleted: () => void;
};

export function DeleteGrantButton({
  siteId,
  grant,
  holderName,
  onDeleted,
}: DeleteGrantButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { today } = useSiteClock(siteId);
  const { deleteGrant } = useGrantMutations(siteId);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess() {
    showToast({ title: t('grants.delete.done') });
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('grants.delete.open')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('grants.delete.title', { door: grant.doorName })}
        message={t('grants.delete.message', {
          name: holderName,
          terms: formatGrantTerms(grant, today, t),
        })}
        confirmLabel={t('grants.delete.confirm')}
        mutation={deleteGrant}
        onConfirm={() =>
          deleteGrant.mutate({ path: { grantId: grant.id } }, { onSuccess: handleSuccess })
        }
      />
    </>
  );
}
