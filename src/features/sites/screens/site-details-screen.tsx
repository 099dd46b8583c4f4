import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listTimezonesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader, showToast } from '@/components/ui';
import { EditSiteForm } from '@/features/sites/components/edit-site-form';
import { ReadOnlySiteDetails } from '@/features/sites/components/read-only-site-details';
import { SiteFormSkeleton } from '@/features/sites/components/site-skeletons';
import { useSite } from '@/features/sites/hooks/use-site';
import type { RootScreenProps } from '@/lib/navigation';

export function SiteDetailsScreen({ navigation, route }: RootScreenProps<'SiteDetails'>) {
  const { t } = useTranslation();
  const siteQuery = useSite(route.params.siteId);
  const isOwner = siteQuery.data?.role === 'owner';
  const timezonesQuery = useQuery({ ...listTimezonesOptions(), enabled: isOwner });

  function handleSaved() {
    showToast({ title: t('sites.details.saved') });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('sites.details.title')} onBack={navigation.goBack} />
      <QueryView query={siteQuery} skeleton={<SiteFormSkeleton />}>
        {(site) =>
          site &&
          (isOwner ? (
            <QueryView query={timezonesQuery} skeleton={<SiteFormSkeleton />}>
              {(timezones) => (
                <EditSiteForm site={site} timezones={timezones} onSaved={handleSaved} />
              )}
            </QueryView>
          ) : (
            <ReadOnlySiteDetails site={site} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
