import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { showToast } from '@/components/ui';
import { useTransferOwnership } from '@/features/people/hooks/use-person-mutations';
import { useSite } from '@/features/sites/hooks/use-site';

type TransferOwnershipSheetProps = { person: Membership; isOpen: boolean; onClose: () => void };

export function TransferOwnershipSheet({ person, isOpen, onClose }: TransferOwnershipSheetProps) {
  const { id: membershipId, siteId, displayName: name } = person;
  const { t } = useTranslation();
  const siteName = useSite(siteId).data?.name;
  const transfer = useTransferOwnership(siteId);

  function handleSuccess() {
    onClose();
    showToast({ title: t('people.transfer.done', { name }) });
  }

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('people.transfer.title', { name })}
      message={t('people.transfer.message', { name, siteName })}
      confirmLabel={t('people.transfer.confirm')}
      onConfirm={() => transfer.mutate({ path: { membershipId } }, { onSuccess: handleSuccess })}
      mutation={transfer}
    />
  );
}
