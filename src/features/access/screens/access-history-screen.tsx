import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { Screen, ScreenHeader } from '@/components/ui';
import { AccessLog } from '@/features/access/components/access-log';
import { useSite } from '@/features/sites/hooks/use-site';
import type { RootScreenProps } from '@/lib/navigation';

export function AccessHistoryScreen({ navigation, route }: RootScreenProps<'AccessHistory'>) {
  const { siteId, userId, deviceId } = route.params;
  const { t } = useTranslation();
  const { data: site } = useSite(siteId);

  return (
    <Screen>
      <ScreenHeader
        title={t(site?.role === 'occupant' ? 'access.history.ownTitle' : 'access.history.title')}
        subtitle={site?.name}
        onBack={navigation.goBack}
      />
      <OfflineBanner className="mx-4 mb-3" />
      <AccessLog siteId={siteId} initialFilters={{ userId, deviceId }} />
    </Screen>
  );
}
