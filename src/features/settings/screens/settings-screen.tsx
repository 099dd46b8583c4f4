import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { ListSkeleton } from '@/components/list-skeleton';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { EnergyPolicyRow } from '@/features/energy-policy/components/energy-policy-row';
import { PositioningRow } from '@/features/positioning/components/positioning-row';
import { AppearanceRow } from '@/features/settings/components/appearance-row';
import { GatewaySection } from '@/features/settings/components/gateway-section';
import { LanguageRow } from '@/features/settings/components/language-row';
import { SiteDetailsCard } from '@/features/settings/components/site-details-card';
import { LeaveSiteSection } from '@/features/sites/components/leave-site-section';
import { OwnershipSection } from '@/features/sites/components/ownership-section';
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
        <QueryView query={siteQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {(site) =>
            site && (
              <SiteDetailsCard
                site={site}
                onPress={() => navigation.navigate('SiteDetails', { siteId })}
              />
            )
          }
        </QueryView>
        <GatewaySection siteId={siteId} />
        <SectionHeader title={t('settings.sections.site')} />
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
        </ListGroup>
        <SectionHeader title={t('settings.sections.personal')} />
        <ListGroup>
          <PositioningRow />
          <LanguageRow />
          <AppearanceRow />
          <ListRow
            leading={<IconTile icon="account-outline" tone="info" />}
            title={t('settings.account')}
            subtitle={user?.email}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
        <LeaveSiteSection siteId={siteId} />
        {siteQuery.data?.role === 'owner' && <OwnershipSection site={siteQuery.data} />}
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
