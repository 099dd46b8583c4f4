import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { TONES } from './tones';

const TILE_TONES = {
  ...TONES,
  caution: { color: 'on-dimmer', surface: 'bg-dimmer-end' },
  alarm: { color: 'on-alarm', surface: 'bg-alarm' },
} as const;

type IconTileProps = { icon: IconName; tone?: keyof typeof TILE_TONES };

export function IconTile({ icon, tone = 'neutral' }: IconTileProps) {
  const { color, surface } = TILE_TONES[tone];

  return (
    <View className={cn('size-10 items-center justify-center rounded-[13px]', surface)}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
