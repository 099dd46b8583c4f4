import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { ShortcutCard } from '@/components/ui';
import { useSceneData } from '@/features/scenes/hooks/use-scene-data';
import { filterZoneScenes } from '@/features/scenes/zone-scenes';

export function ScenesShortcut({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useSceneData(zone.siteId);
  const scenes = data && filterZoneScenes(data.scenes, data.devices, zone.id);

  return (
    <ShortcutCard
      icon="palette-outline"
      tone="secondary"
      title={t('scenes.title')}
      subtitle={scenes ? t('scenes.count', { count: scenes.length }) : t('scenes.shortcutHint')}
      onPress={() => navigation.navigate('Scenes', { siteId: zone.siteId, zoneId: zone.id })}
    />
  );
}
