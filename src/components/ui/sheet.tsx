import { useState } from 'react';

import { DiscardSheet } from './discard-sheet';
import { SheetContent, type SheetContentProps } from './sheet-content';
import { SheetModal, type SheetVisibilityProps } from './sheet-modal';

type SheetProps = SheetVisibilityProps &
  SheetContentProps & {
    /** Asks for confirmation before the user closes the sheet. */
    isDirty?: boolean;
  };

/**
 * A bottom sheet sized to its content. `children` and `footer` render in a portal, so they do not
 * receive the calling screen's React contexts.
 */
export function Sheet({ isOpen, onClose, isDirty = false, ...contentProps }: SheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = isDirty ? () => setIsConfirming(true) : onClose;

  function discardChanges() {
    setIsConfirming(false);
    onClose();
  }

  if (isConfirming && !isOpen) {
    setIsConfirming(false);
  }

  return (
    <>
      <SheetModal isOpen={isOpen} onClose={requestClose} canSwipeToClose={!isDirty}>
        <SheetContent onClose={requestClose} {...contentProps} />
      </SheetModal>
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={discardChanges}
      />
    </>
  );
}
