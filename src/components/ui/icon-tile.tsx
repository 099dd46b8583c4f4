import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { type Tone, TONES } from './tones';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  const { color, surface } = TONES[tone];

  return (
    <View className={cn('size-10 items-center justify-center rounded-[13px]', surface)}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
