import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Command, Scene } from '@/api/generated';
import { Button, Card, Icon, IconButton, Text, useThemeColor } from '@/components/ui';
import { RunButton } from '@/features/scenes/components/run-button';
import { SCENE_ICONS } from '@/features/scenes/scene-icons';

type SceneCardProps = { scene: Scene; latestRun: Command | undefined; onEdit: () => void };

export function SceneCard({ scene, latestRun, onEdit }: SceneCardProps) {
  const { t } = useTranslation();
  const { icon, tone } = SCENE_ICONS[scene.icon];
  const colors = [useThemeColor(`${tone}-surface`), useThemeColor('card')] as const;
  const hasDevices = scene.actions.length > 0;

  return (
    <Card className="grow gap-3 p-3.5">
      <View className="absolute inset-0 overflow-hidden rounded-[23px]">
        <LinearGradient
          colors={colors}
          start={{ x: 0.3, y: 0 }}
          end={{ x: 0.6, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="flex-row items-center justify-between">
        <View className="size-10 items-center justify-center rounded-[13px] bg-card">
          <Icon name={icon} size={22} color={tone} />
        </View>
        <IconButton
          variant="ghost"
          icon="pencil-outline"
          label={t('scenes.card.editLabel', { name: scene.name })}
          onPress={onEdit}
          className="-my-1 -mr-2"
        />
      </View>
      <View className="grow">
        <Text variant="heading" numberOfLines={3}>
          {scene.name}
        </Text>
        <Text variant="caption" color={hasDevices ? 'muted' : 'warning'}>
          {hasDevices
            ? t('scenes.deviceCount', { count: scene.actions.length })
            : t('scenes.card.noDevices')}
        </Text>
      </View>
      {hasDevices ? (
        <RunButton scene={scene} latestRun={latestRun} />
      ) : (
        <Button
          variant="secondary"
          size="small"
          label={t('scenes.addDevices')}
          onPress={onEdit}
          className="px-2"
        />
      )}
    </Card>
  );
}
