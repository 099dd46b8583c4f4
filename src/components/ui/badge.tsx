import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; className?: string };

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { color, surface } = TONES[tone];

  return (
    <View
      className={cn(
        'min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2',
        surface,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="micro" color={color} numberOfLines={1} className="shrink text-[12px]">
        {label}
      </Text>
    </View>
  );
}
