import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { ListSkeleton } from '@/components/list-skeleton';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader, ScreenScrollView, SectionHeader, Text } from '@/components/ui';
import { ALERT_KINDS } from '@/features/alerts/alert-kinds';
import { AlertKindSwitches } from '@/features/notifications/components/alert-kind-switches';
import { NotificationPrompt } from '@/features/notifications/components/notification-prompt';
import { useNotificationPreferences } from '@/features/notifications/hooks/use-notification-preferences';
import { useSite } from '@/features/sites/hooks/use-site';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function NotificationSettingsScreen({
  navigation,
  route,
}: RootScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const { data: site } = useSite(siteId);
  const preferencesQuery = useNotificationPreferences(siteId);
  const refreshProps = usePullToRefresh();

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        subtitle={site?.name}
        onBack={navigation.goBack}
      />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <NotificationPrompt />
        <QueryView
          query={preferencesQuery}
          skeleton={<ListSkeleton rowCount={ALERT_KINDS.length} />}
        >
          {(preferences) => (
            <>
              <SectionHeader title={t('notifications.kindsTitle')} />
              <AlertKindSwitches siteId={siteId} preferences={preferences} />
              <Text variant="caption" color="muted" className="px-1">
                {t('notifications.delivery')}
              </Text>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
