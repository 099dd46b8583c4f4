import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  LargeTitleHeader,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
} from '@/components/ui';
import { AccountButton } from '@/features/auth/components/account-button';
import { SiteCard } from '@/features/sites/components/site-card';
import { SiteListSkeleton } from '@/features/sites/components/site-skeletons';
import { useSites } from '@/features/sites/hooks/use-sites';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function SiteListScreen({ navigation }: RootScreenProps<'SiteList'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sitesQuery = useSites();
  const refreshProps = usePullToRefresh();
  const createAction = {
    icon: 'plus',
    label: t('sites.create'),
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('CreateSite'),
  } as const;
  const openJoinScreen = () => navigation.navigate('JoinSite');

  return (
    <Screen>
      <LargeTitleHeader
        title={t('sites.title')}
        actions={
          <>
            {Boolean(sitesQuery.data?.length) && <IconButton variant="primary" {...createAction} />}
            <AccountButton onPress={() => navigation.navigate('Account')} />
          </>
        }
      />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <QueryView query={sitesQuery} skeleton={<SiteListSkeleton />}>
          {(sites) =>
            sites.length === 0 ? (
              <EmptyState
                title={t('sites.empty.title')}
                message={t('sites.empty.message')}
                action={createAction}
              >
                <Button
                  variant="card"
                  icon="ticket-confirmation-outline"
                  label={t('invitations.title')}
                  className="-mt-2 min-w-54"
                  onPress={openJoinScreen}
                />
              </EmptyState>
            ) : (
              <>
                {sites.map((site) => (
                  <SiteCard
                    key={site.id}
                    site={site}
                    onPress={() => navigation.navigate('SiteHome', { siteId: site.id })}
                  />
                ))}
                <ListGroup>
                  <ListRow
                    leading={<IconTile icon="ticket-confirmation-outline" tone="info" />}
                    title={t('invitations.title')}
                    subtitle={t('invitations.entryHint')}
                    onPress={openJoinScreen}
                  />
                </ListGroup>
              </>
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
