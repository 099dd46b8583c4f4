import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { isPermissionError } from '@/api/errors';
import type { Alert } from '@/api/generated';
import { listSitesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListSkeleton } from '@/components/list-skeleton';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Text,
  ZoneArtwork,
} from '@/components/ui';
import { formatAlertAdvice } from '@/features/alerts/alert-text';
import { AlertCard } from '@/features/alerts/components/alert-card';
import { AlertHistory } from '@/features/alerts/components/alert-history';
import { AlertLinks } from '@/features/alerts/components/alert-links';
import { useAlert } from '@/features/alerts/hooks/use-alerts';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function AlertDetails({ alert }: { alert: Alert }) {
  const { t } = useTranslation();

  return (
    <>
      <AlertCard alert={alert} />
      {alert.state !== 'cleared' && (
        <>
          <SectionHeader title={t('alerts.detail.advice')} />
          <Card>
            <Text>{formatAlertAdvice(alert, t)}</Text>
          </Card>
        </>
      )}
      <SectionHeader title={t('alerts.detail.history')} />
      <AlertHistory alert={alert} />
      <AlertLinks alert={alert} />
    </>
  );
}

export function AlertDetailScreen({ navigation, route }: RootScreenProps<'AlertDetail'>) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const alertQuery = useAlert(route.params.alertId);
  const isUnavailable = isPermissionError(alertQuery.error);
  const alert = isUnavailable ? undefined : alertQuery.data;
  const site = useQuery(listSitesOptions()).data?.find(({ id }) => id === alert?.siteId);

  return (
    <Screen>
      <ScreenHeader
        title={alert ? t(`alerts.kinds.${alert.kind}`) : t('alerts.detail.title')}
        subtitle={site?.name}
        onBack={navigation.goBack}
      />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        {isUnavailable ? (
          <EmptyState
            artwork={<ZoneArtwork kind="empty" width={220} level={0} />}
            title={t('alerts.detail.unavailable.title')}
            message={t('alerts.detail.unavailable.message')}
            action={{
              label: t('alerts.detail.unavailable.action'),
              onPress: () => navigation.popTo('SiteList'),
            }}
          />
        ) : (
          <QueryView query={alertQuery} skeleton={<ListSkeleton rowCount={4} />}>
            {(loadedAlert) => <AlertDetails alert={loadedAlert} />}
          </QueryView>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
