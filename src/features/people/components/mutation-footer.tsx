import type { ComponentProps } from 'react';

import { getErrorMessage } from '@/api/errors';
import { OfflineBanner } from '@/components/offline-banner';
import { Banner, Button } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type MutationFooterProps = ComponentProps<typeof Button> & {
  mutation: { isPending: boolean; error: Error | null };
};

/** A sheet's submit button, under the offline banner or the error of `mutation`. */
export function MutationFooter({ mutation, isDisabled, ...buttonProps }: MutationFooterProps) {
  const isOnline = useIsOnline();

  return (
    <>
      <OfflineBanner />
      {isOnline && mutation.error && (
        <Banner tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      <Button
        isLoading={mutation.isPending}
        isDisabled={isDisabled || !isOnline}
        {...buttonProps}
      />
    </>
  );
}
