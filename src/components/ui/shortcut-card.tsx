import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Card } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { useIsCompactLayout } from './layout';
import { Text } from './text';
import type { Tone } from './tones';

type ShortcutCardProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
};

/** A half-width card that opens another screen. */
export function ShortcutCard({ icon, tone, title, subtitle, onPress }: ShortcutCardProps) {
  const isRowLayout = !useIsCompactLayout();

  return (
    <Card
      variant="tile"
      onPress={onPress}
      className={cn('grow gap-2.5', isRowLayout && 'flex-row items-center')}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="shrink">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
