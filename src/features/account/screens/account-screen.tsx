import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { ListGroup, Screen, ScreenHeader, ScreenScrollView, SectionHeader } from '@/components/ui';
import { ChangePasswordRow } from '@/features/account/components/change-password-row';
import { DeleteAccountRow } from '@/features/account/components/delete-account-row';
import { DisplayNameRow } from '@/features/account/components/display-name-row';
import { ProfileCard, ProfileCardSkeleton } from '@/features/account/components/profile-card';
import { SignOutEverywhereRow, SignOutRow } from '@/features/account/components/sign-out-rows';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { PositioningRow } from '@/features/positioning/components/positioning-row';
import { AppearanceRow } from '@/features/settings/components/appearance-row';
import { LanguageRow } from '@/features/settings/components/language-row';
import { LeaveSiteSection } from '@/features/sites/components/leave-site-section';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function AccountScreen({ navigation, route }: RootScreenProps<'Account'>) {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  const refreshProps = usePullToRefresh();

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} onBack={navigation.goBack} />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <QueryView query={userQuery} skeleton={<ProfileCardSkeleton />}>
          {(user) => (
            <>
              <ProfileCard user={user} />
              <ListGroup>
                <DisplayNameRow displayName={user.displayName} />
              </ListGroup>
            </>
          )}
        </QueryView>
        <SectionHeader title={t('account.sections.preferences')} />
        <ListGroup>
          <PositioningRow />
          <LanguageRow />
          <AppearanceRow />
        </ListGroup>
        <SectionHeader title={t('account.sections.security')} />
        <ListGroup>
          <ChangePasswordRow />
          <SignOutEverywhereRow />
          <SignOutRow />
        </ListGroup>
        {route.params && <LeaveSiteSection siteId={route.params.siteId} />}
        <ListGroup>
          <DeleteAccountRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
