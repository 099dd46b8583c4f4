import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '@/components/ui';

export function HeatmapNotice({ reason }: { reason: 'noSensor' | 'noData' }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 pt-3">
      <IconTile icon="motion-sensor" />
      <View className="flex-1">
        <Text variant="label">{t(`heatmap.${reason}.title`)}</Text>
        <Text variant="caption" color="muted">
          {t(`heatmap.${reason}.message`)}
        </Text>
      </View>
    </View>
  );
}
