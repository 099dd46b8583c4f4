import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Site } from '@/api/generated';
import { listTimezonesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { QueryView } from '@/components/query-view';
import { Screen, ScreenHeader } from '@/components/ui';
import { CreateSiteForm } from '@/features/sites/components/create-site-form';
import { SiteFormSkeleton } from '@/features/sites/components/site-skeletons';
import { playSuccessHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/lib/navigation';

export function CreateSiteScreen({ navigation }: RootScreenProps<'CreateSite'>) {
  const { t } = useTranslation();
  const timezonesQuery = useQuery(listTimezonesOptions());

  function openSite(site: Site) {
    playSuccessHaptic();
    navigation.replace('SiteHome', { siteId: site.id });
  }

  return (
    <Screen>
      <ScreenHeader title={t('sites.create')} onBack={navigation.goBack} />
      <QueryView query={timezonesQuery} skeleton={<SiteFormSkeleton />}>
        {(timezones) => <CreateSiteForm timezones={timezones} onCreated={openSite} />}
      </QueryView>
    </Screen>
  );
}
