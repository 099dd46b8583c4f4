import { View } from 'react-native';

import { Text } from './text';
import { type Tone, TONES } from './tones';
import { tv } from './variants';

const avatarVariants = tv({
  base: 'items-center justify-center rounded-full',
  variants: { size: { regular: 'size-11', large: 'size-19' } },
});

type AvatarProps = { name: string; size?: 'regular' | 'large'; tone?: Tone };

function getInitials(name: string): string {
  const [first = '', ...others] = name.normalize().match(/(?<!\S)\S/gu) ?? [];

  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 'regular', tone = 'secondary' }: AvatarProps) {
  const { color, surface } = TONES[tone];

  return (
    <View aria-hidden className={avatarVariants({ size, className: surface })}>
      <Text
        variant={size === 'large' ? 'largeTitle' : 'label'}
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
