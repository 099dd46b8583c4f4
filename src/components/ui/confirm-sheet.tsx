import { useTranslation } from 'react-i18next';

import { Banner } from './banner';
import { Button } from './button';
import { SheetContent } from './sheet-content';
import { SheetModal, type SheetVisibilityProps } from './sheet-modal';
import { Text } from './text';

type ConfirmSheetProps = SheetVisibilityProps & {
  title: string;
  /** Names what the action destroys. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  onConfirm: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  error?: string;
};

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  isLoading,
  isDisabled,
  error,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={() => onConfirm()}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onClose()}
      />
    </>
  );

  return (
    <SheetModal isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title} onClose={onClose} footer={footer}>
        <Text color="muted" className="pb-1">
          {message}
        </Text>
        {error ? <Banner tone="danger" message={error} /> : null}
      </SheetContent>
    </SheetModal>
  );
}
