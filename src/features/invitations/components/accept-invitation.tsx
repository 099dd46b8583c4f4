import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storeSite } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import { acceptInvitationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Banner, Button, SectionHeader } from '@/components/ui';
import { SignInForm } from '@/features/auth/components/sign-in-form';
import { SignUpForm } from '@/features/auth/components/sign-up-form';
import { endSession } from '@/features/auth/end-session';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { useIsSignedIn } from '@/features/auth/session-store';
import type { Invitation } from '@/features/invitations/invite-code';

type AcceptInvitationProps = { invitation: Invitation; onAccepted: () => void };

function AcceptAsCurrentUser({ invitation, onAccepted }: AcceptInvitationProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: user } = useCurrentUser();
  const { email, inviteCode } = invitation;
  const { mutate, error, isPending } = useMutation({
    ...acceptInvitationMutation(),
    onSuccess: (site) => storeSite(queryClient, site),
  });

  if (user && user.email !== email) {
    return (
      <>
        <Banner
          icon="account-switch-outline"
          message={t('invitations.wrongAccount', { email, currentEmail: user.email })}
        />
        <Button label={t('invitations.switchAccount')} onPress={endSession} />
      </>
    );
  }
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('invitations.accept')}
        isLoading={isPending}
        onPress={() => mutate({ body: { inviteCode } }, { onSuccess: onAccepted })}
      />
    </>
  );
}

/** Accepts `invitation` as the signed-in user, or else by signing in or signing up. */
export function AcceptInvitation({ invitation, onAccepted }: AcceptInvitationProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn) {
    return <AcceptAsCurrentUser invitation={invitation} onAccepted={onAccepted} />;
  }
  const AuthForm = invitation.hasAccount ? SignInForm : SignUpForm;
  return (
    <>
      <SectionHeader
        title={t(invitation.hasAccount ? 'invitations.signIn' : 'invitations.signUp')}
      />
      <AuthForm invitation={invitation} onAuthenticated={onAccepted} />
    </>
  );
}
