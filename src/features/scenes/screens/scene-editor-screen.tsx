import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { SceneEditor } from '@/features/scenes/components/scene-editor';
import { useSceneData } from '@/features/scenes/hooks/use-scene-data';
import type { RootScreenProps } from '@/lib/navigation';

export function SceneEditorScreen({ navigation, route }: RootScreenProps<'SceneEditor'>) {
  const { siteId, sceneId, zoneId } = route.params;
  const { t } = useTranslation();
  const query = useSceneData(siteId);

  // An existing scene opens even on a site without devices, so that it can be deleted.
  if (query.data && (sceneId || query.data.devices.length > 0)) {
    return (
      <Screen>
        <SceneEditor {...route.params} {...query.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t(sceneId ? 'scenes.editor.title' : 'scenes.create')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {() => (
            <EmptyState
              artwork={<DeviceImage type="light" size={120} />}
              title={t('scenes.noDevices.title')}
              message={t('scenes.noDevices.message')}
              action={{
                label: t('scenes.noDevices.action'),
                icon: 'plus',
                onPress: () => navigation.navigate('AddDevice', { siteId, zoneId }),
              }}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
