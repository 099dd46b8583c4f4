import { useTranslation } from 'react-i18next';

import { useRouteRemoval } from '@/application/site-guard';
import { SiteTabs } from '@/application/site-tabs';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { OccupantHomeScreen } from '@/features/occupant/screens/occupant-home-screen';
import { SiteListSkeleton } from '@/features/sites/components/site-skeletons';
import { useMembershipNotice } from '@/features/sites/hooks/use-membership-notice';
import { useSite } from '@/features/sites/hooks/use-site';
import type { RootScreenProps } from '@/lib/navigation';

/** Renders the home for the user's current role: the Occupant home or the tabs. */
export function SiteHome({ navigation, route }: RootScreenProps<'SiteHome'>) {
  const { t } = useTranslation();
  const siteQuery = useSite(route.params.siteId);
  const site = siteQuery.data;
  useMembershipNotice(site);
  useRouteRemoval(route.key, site === null);

  if (!site) {
    return (
      <Screen>
        <ScreenHeader title={t('common.appName')} onBack={navigation.goBack} />
        <ScreenScrollView>
          <QueryView query={siteQuery} skeleton={<SiteListSkeleton />}>
            {() => null}
          </QueryView>
        </ScreenScrollView>
      </Screen>
    );
  }
  return site.role === 'occupant' ? (
    <OccupantHomeScreen site={site} />
  ) : (
    <SiteTabs siteId={site.id} />
  );
}
