import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
} from '@/components/ui';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { EnergyPolicyRow } from '@/features/energy-policy/components/energy-policy-row';
import { PositioningRow } from '@/features/positioning/components/positioning-row';
import { GatewaySection } from '@/features/settings/components/gateway-section';
import { SiteDetailsCard } from '@/features/settings/components/site-details-card';
import { LeaveSiteSection } from '@/features/sites/components/leave-site-section';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { useSite } from '@/features/sites/hooks/use-site';
import type { SiteTabProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function SettingsScreen({ navigation, route }: SiteTabProps<'Settings'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const siteQuery = useSite(siteId);
  const { data: user } = useCurrentUser();
  const refreshProps = usePullToRefresh();

  return (
    <Screen>
      <SiteTabHeader siteId={siteId} title={t('settings.title')} />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <QueryView query={siteQuery} skeleton={<Skeleton className="h-29 rounded-card" />}>
          {(site) => site && <SiteDetailsCard site={site} />}
        </QueryView>
        <GatewaySection siteId={siteId} />
        <SectionHeader title={t('settings.preferences')} />
        <ListGroup>
          <EnergyPolicyRow siteId={siteId} />
          <ListRow
            leading={<IconTile icon="bell-outline" tone="danger" />}
            title={t('notifications.title')}
            subtitle={t('settings.notificationsHint')}
            onPress={() => navigation.navigate('NotificationSettings', { siteId })}
          />
          <ListRow
            leading={<IconTile icon="calendar-remove-outline" tone="warning" />}
            title={t('schedules.closedDays.title')}
            subtitle={t('settings.closedDaysHint')}
            onPress={() => navigation.navigate('ClosedDays', { siteId })}
          />
          <PositioningRow />
          <ListRow
            leading={<IconTile icon="account-outline" tone="secondary" />}
            title={t('settings.account')}
            subtitle={user?.email}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
        <LeaveSiteSection siteId={siteId} />
      </ScreenScrollView>
    </Screen>
  );
}
