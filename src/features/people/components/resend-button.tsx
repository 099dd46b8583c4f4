import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { TextButton } from '@/components/ui';
import { useResendInvitation } from '@/features/people/hooks/use-person-mutations';
import { useIsOnline } from '@/lib/connection';

export function ResendButton({ invitation }: { invitation: Membership }) {
  const { id: membershipId, email } = invitation;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useResendInvitation();

  return (
    <TextButton
      variant="label"
      color="success"
      label={t('people.invitation.resend')}
      aria-label={t('people.invitation.resendLabel', { email })}
      onPress={() => mutate({ path: { membershipId } })}
      // FlashList can recycle the button for another invitation while a request is in flight.
      isLoading={isPending && variables.path.membershipId === membershipId}
      isDisabled={!isOnline}
    />
  );
}
