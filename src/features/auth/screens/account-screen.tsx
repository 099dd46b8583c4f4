import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  ConfirmSheet,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { ProfileCard, ProfileCardSkeleton } from '@/features/auth/components/profile-card';
import { endSession } from '@/features/auth/end-session';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { PositioningRow } from '@/features/positioning/components/positioning-row';
import { LeaveSiteSection } from '@/features/sites/components/leave-site-section';
import type { RootScreenProps } from '@/lib/navigation';

export function AccountScreen({ navigation, route }: RootScreenProps<'Account'>) {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('auth.account.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <OfflineBanner />
        <QueryView query={userQuery} skeleton={<ProfileCardSkeleton />}>
          {(user) => <ProfileCard user={user} />}
        </QueryView>
        <ListGroup>
          <PositioningRow />
        </ListGroup>
        {route.params && <LeaveSiteSection siteId={route.params.siteId} />}
        <ListGroup>
          <ListRow
            isDestructive
            title={t('auth.signOut.action')}
            leading={<IconTile icon="logout" tone="danger" />}
            onPress={() => setIsSignOutSheetOpen(true)}
          />
        </ListGroup>
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isSignOutSheetOpen}
        title={t('auth.signOut.title')}
        message={t('auth.signOut.message')}
        confirmLabel={t('auth.signOut.action')}
        onConfirm={endSession}
        onClose={() => setIsSignOutSheetOpen(false)}
      />
    </Screen>
  );
}
