import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';
import type { SheetVisibilityProps } from './sheet-modal';

export function DiscardSheet(props: SheetVisibilityProps & { onConfirm: () => void }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
