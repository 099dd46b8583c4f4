import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { Button, showToast } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type DeleteButtonProps = Pick<
  ComponentProps<typeof MutationConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'mutation'
> & {
  successTitle: string;
  /** Starts `mutation` with `options`. */
  onConfirm: (options: { onSuccess: () => void }) => void;
  onDeleted: () => void;
};

/** A form sheet's Delete button and its confirmation. */
export function DeleteButton({
  successTitle,
  onConfirm,
  onDeleted,
  ...sheetProps
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess() {
    showToast({ title: successTitle });
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('schedules.delete.open')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        {...sheetProps}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => onConfirm({ onSuccess: handleSuccess })}
      />
    </>
  );
}
