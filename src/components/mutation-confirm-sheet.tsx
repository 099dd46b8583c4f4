import type { ComponentProps } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type MutationConfirmSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isLoading' | 'isDisabled' | 'error'
> & {
  /** The mutation that `onConfirm` starts. */
  mutation: { isPending: boolean; error: unknown; reset: () => void };
};

/** A `ConfirmSheet` that shows the state of `mutation`, and is disabled while offline. */
export function MutationConfirmSheet({ mutation, onClose, ...props }: MutationConfirmSheetProps) {
  const isOnline = useIsOnline();

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...props}
      onClose={closeSheet}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    />
  );
}
