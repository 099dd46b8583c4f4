import { useFocusEffect } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { getErrorStatus } from '@/api/errors';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader, ScreenScrollView, showToast } from '@/components/ui';
import { RecentAccessEvents } from '@/features/access/components/recent-access-events';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { InvitationCard } from '@/features/people/components/invitation-card';
import { PersonAccess } from '@/features/people/components/person-access';
import { PersonDetails } from '@/features/people/components/person-details';
import { PersonHeading } from '@/features/people/components/person-heading';
import { PersonMenu } from '@/features/people/components/person-menu';
import { PersonSkeleton } from '@/features/people/components/person-skeleton';
import { RevokeButton } from '@/features/people/components/revoke-button';
import { usePerson } from '@/features/people/hooks/use-people';
import { useRevokePerson } from '@/features/people/hooks/use-person-mutations';
import { getPersonPermissions } from '@/features/people/permissions';
import { getRevocationKey } from '@/features/people/revocation';
import { useSite } from '@/features/sites/hooks/use-site';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function PersonScreen({ navigation, route }: RootScreenProps<'Person'>) {
  const { siteId, membershipId } = route.params;
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const site = useSite(siteId).data;
  const userId = useCurrentUser().data?.id;
  const revokePerson = useRevokePerson(siteId);
  // A revocation invalidates this query, and the refetch could only return 404.
  const personQuery = usePerson(membershipId, {
    isEnabled: revokePerson.isIdle || revokePerson.isError,
  });
  const person = personQuery.data;
  const permissions = person && getPersonPermissions(person, { userId, role: site?.role });

  const isRevoked =
    revokePerson.isSuccess || getErrorStatus(personQuery.error) === HttpStatusCode.NotFound;
  const revokedMessage = person
    ? t(`${getRevocationKey(person)}.done`, { name: person.displayName })
    : t('people.revoke.unknownPerson');

  useFocusEffect(
    useCallback(() => {
      if (isRevoked) {
        showToast({ title: revokedMessage });
        navigation.goBack();
      }
    }, [isRevoked, navigation, revokedMessage]),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(person?.status === 'invited' ? 'people.invitation.title' : 'people.person.title')}
        onBack={navigation.goBack}
        action={
          permissions && (
            <PersonMenu person={person} canTransferOwnership={permissions.canTransferOwnership} />
          )
        }
      />
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={personQuery} skeleton={<PersonSkeleton />}>
          {(loadedPerson) => (
            <>
              <PersonHeading person={loadedPerson} />
              {loadedPerson.status === 'invited' && <InvitationCard invitation={loadedPerson} />}
              {site && <PersonAccess person={loadedPerson} site={site} />}
              {permissions?.canRevoke && (
                <RevokeButton person={loadedPerson} mutation={revokePerson} />
              )}
              {permissions && <PersonDetails person={loadedPerson} permissions={permissions} />}
              {loadedPerson.userId !== null && (
                <RecentAccessEvents
                  siteId={siteId}
                  userId={loadedPerson.userId}
                  title={t('people.person.recentEntries')}
                />
              )}
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
