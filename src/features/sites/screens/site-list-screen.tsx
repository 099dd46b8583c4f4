import { useTranslation } from 'react-i18next';
import { Pressable, RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Avatar,
  EmptyState,
  IconButton,
  LargeTitleHeader,
  Screen,
  ScreenScrollView,
} from '@/components/ui';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { getUserName } from '@/features/auth/user-name';
import { SiteCard } from '@/features/sites/components/site-card';
import { SiteListSkeleton } from '@/features/sites/components/site-skeletons';
import { useSites } from '@/features/sites/hooks/use-sites';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function AccountButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const label = t('sites.account');

  if (!user) {
    return <IconButton icon="account-outline" label={label} onPress={onPress} />;
  }
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:opacity-70">
      <Avatar name={getUserName(user)} />
    </Pressable>
  );
}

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
              />
            ) : (
              sites.map((site) => (
                <SiteCard
                  key={site.id}
                  site={site}
                  onPress={() => navigation.navigate('SiteHome', { siteId: site.id })}
                />
              ))
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
