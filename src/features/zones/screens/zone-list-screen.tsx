import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { EmptyState, IconButton, Screen, ScreenScrollView, showToast } from '@/components/ui';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { useSite } from '@/features/sites/hooks/use-site';
import { ZoneFormSheet, type ZoneFormValues } from '@/features/zones/components/zone-form-sheet';
import { ZoneList } from '@/features/zones/components/zone-list';
import { ZoneListSkeleton } from '@/features/zones/components/zone-skeletons';
import { useCreateZone } from '@/features/zones/hooks/use-zone-mutations';
import { useZones } from '@/features/zones/hooks/use-zones';
import type { ZoneFilter } from '@/features/zones/zone-filters';
import { useIsOnline } from '@/lib/connection';
import type { SiteTabProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function ZoneListScreen({ navigation, route }: SiteTabProps<'Zones'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { data: site } = useSite(siteId);
  const zonesQuery = useZones(siteId);
  const createZone = useCreateZone();
  const [filter, setFilter] = useState<ZoneFilter>('all');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const zones = zonesQuery.data ?? [];
  const hasZones = zones.length > 0;
  const addButtonProps = {
    icon: 'plus',
    variant: 'primary',
    label: t('zones.add'),
    onPress: () => setIsFormOpen(true),
    isDisabled: !isOnline,
  } as const;

  async function addZone(body: ZoneFormValues) {
    await createZone.mutateAsync({ path: { siteId }, body });
    setFilter('all');
    showToast({ title: t('zones.added') });
  }

  return (
    <Screen>
      <SiteTabHeader
        siteId={siteId}
        title={t('zones.title')}
        actions={
          hasZones && (
            <>
              <IconButton
                icon="palette-outline"
                label={t('zones.openScenes')}
                onPress={() => navigation.navigate('Scenes', { siteId })}
              />
              <IconButton {...addButtonProps} />
            </>
          )
        }
      />
      <OfflineBanner className="mx-4 mb-3" />
      {hasZones ? (
        <ZoneList siteId={siteId} zones={zones} filter={filter} onFilterChange={setFilter} />
      ) : (
        <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
          <QueryView query={zonesQuery} skeleton={<ZoneListSkeleton />}>
            {() => (
              <EmptyState
                title={t('zones.empty.title')}
                message={t('zones.empty.message')}
                action={addButtonProps}
              />
            )}
          </QueryView>
        </ScreenScrollView>
      )}
      <ZoneFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        title={t('zones.form.createTitle')}
        submitLabel={t('zones.form.create')}
        defaultValues={{ name: '', artwork: site?.artwork ?? 'office' }}
        onSubmit={addZone}
      />
    </Screen>
  );
}
