import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScrollView, Screen, ScreenHeader, showToast } from '@/components/ui';
import { useIsSignedIn } from '@/features/auth/session-store';
import { AcceptInvitation } from '@/features/invitations/components/accept-invitation';
import { InvitationPreviewCard } from '@/features/invitations/components/invitation-preview-card';
import { InviteCodeForm } from '@/features/invitations/components/invite-code-form';
import type { Invitation } from '@/features/invitations/invite-code';
import { playSuccessHaptic } from '@/lib/haptics';
import { getInitialRouteName, type RootScreenProps } from '@/lib/navigation';

/** The height of the button, which stays above the keyboard. */
const KEYBOARD_OFFSET = 64;

export function JoinSiteScreen({ navigation, route }: RootScreenProps<'JoinSite'>) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const [acceptedInvitation, setAcceptedInvitation] = useState<Invitation | null>(null);

  // The navigator has no SiteHome route until it has rendered with a session.
  useEffect(() => {
    if (acceptedInvitation && isSignedIn) {
      const { siteId, siteName } = acceptedInvitation;
      playSuccessHaptic();
      showToast({ title: t('invitations.joined', { siteName }) });
      if (navigation.getState().routes[0]?.name === 'SiteList') {
        navigation.replace('SiteHome', { siteId });
      } else {
        navigation.reset({
          index: 1,
          routes: [{ name: 'SiteList' }, { name: 'SiteHome', params: { siteId } }],
        });
      }
    }
  }, [acceptedInvitation, isSignedIn, navigation, t]);

  function closeScreen() {
    // Signing in or out removes every route below this one.
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace(getInitialRouteName(isSignedIn));
    }
  }

  function clearInvitation() {
    navigation.setParams({ code: undefined });
    setInvitation(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('invitations.title')} onBack={closeScreen} />
      <FormScrollView keyboardOffset={KEYBOARD_OFFSET}>
        {invitation ? (
          <>
            <InvitationPreviewCard invitation={invitation} />
            <AcceptInvitation
              invitation={invitation}
              onAccepted={() => setAcceptedInvitation(invitation)}
            />
            <Button
              variant="card"
              size="small"
              label={t('invitations.changeCode')}
              onPress={clearInvitation}
            />
          </>
        ) : (
          <InviteCodeForm linkedCode={route.params?.code} onFound={setInvitation} />
        )}
      </FormScrollView>
    </Screen>
  );
}
