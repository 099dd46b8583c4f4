import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Chip,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { RecentRuns } from '@/features/scenes/components/recent-runs';
import { SceneGrid, SceneGridSkeleton } from '@/features/scenes/components/scene-grid';
import { type SceneData, useSceneData } from '@/features/scenes/hooks/use-scene-data';
import { filterZoneScenes } from '@/features/scenes/zone-scenes';
import { useSite } from '@/features/sites/hooks/use-site';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function ScenesScreen({ navigation, route }: RootScreenProps<'Scenes'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { data: site } = useSite(siteId);
  const query = useSceneData(siteId);
  const [isFiltered, setIsFiltered] = useState(true);
  const zone = query.data?.zones.find(({ id }) => id === zoneId);
  const hasSiteScenes = Boolean(query.data?.scenes.length);
  const filterZone = isFiltered ? zone : undefined;
  const createButtonProps = {
    icon: 'plus',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('SceneEditor', { siteId, zoneId: filterZone?.id }),
  } as const;

  function renderScenes({ scenes: siteScenes, devices }: SceneData) {
    const scenes = filterZone ? filterZoneScenes(siteScenes, devices, filterZone.id) : siteScenes;

    return scenes.length > 0 ? (
      <>
        <SceneGrid siteId={siteId} scenes={scenes} />
        <RecentRuns siteId={siteId} sceneIds={filterZone && scenes.map(({ id }) => id)} />
      </>
    ) : (
      <EmptyState
        title={t(hasSiteScenes ? 'scenes.empty.zone' : 'scenes.empty.site')}
        message={t('scenes.empty.message')}
        action={{ label: t('scenes.empty.action'), ...createButtonProps }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('scenes.title')}
        subtitle={(filterZone ?? site)?.name}
        onBack={navigation.goBack}
        action={<IconButton label={t('scenes.create')} {...createButtonProps} />}
      />
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        {zone && hasSiteScenes && (
          <View role="radiogroup" aria-label={t('scenes.filter.label')} className="flex-row gap-2">
            <Chip
              label={t('scenes.filter.zone')}
              isSelected={isFiltered}
              onPress={() => setIsFiltered(true)}
            />
            <Chip
              label={t('scenes.filter.site')}
              isSelected={!isFiltered}
              onPress={() => setIsFiltered(false)}
            />
          </View>
        )}
        <QueryView query={query} skeleton={<SceneGridSkeleton />}>
          {renderScenes}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
