import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import type { Scene } from '@/api/generated';
import { Skeleton, SkeletonGroup } from '@/components/ui';
import { SceneCard } from '@/features/scenes/components/scene-card';
import { useSceneRuns } from '@/features/scenes/hooks/use-scenes';

/** The window width, divided by the font scale, below which two columns would break words. */
const TWO_COLUMN_MIN_WIDTH = 300;
const SKELETON_CARD_COUNT = 4;

export function SceneGridSkeleton() {
  return (
    <SkeletonGroup className="-m-1.5 flex-row flex-wrap">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} className="w-1/2 p-1.5">
          <Skeleton className="h-44 rounded-card" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function SceneGrid({ siteId, scenes }: { siteId: string; scenes: Scene[] }) {
  const navigation = useNavigation();
  const { data: runs } = useSceneRuns(siteId);
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {scenes.map((scene) => (
        <View key={scene.id} className={hasTwoColumns ? 'w-1/2 p-1.5' : 'w-full p-1.5'}>
          <SceneCard
            scene={scene}
            latestRun={runs?.find(({ value }) => value.sceneId === scene.id)}
            onEdit={() => navigation.navigate('SceneEditor', { siteId, sceneId: scene.id })}
          />
        </View>
      ))}
    </View>
  );
}
