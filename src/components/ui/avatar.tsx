import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { type Tone, TONES } from './tones';
import { tv } from './variants';

const avatarVariants = tv({
  base: 'items-center justify-center overflow-hidden rounded-full',
  variants: { size: { regular: 'size-11', large: 'size-19' } },
});

const NAME_TONES = ['secondary', 'warning', 'success', 'info', 'danger'] as const;

type AvatarProps = {
  name: string;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource;
  size?: 'regular' | 'large';
  tone?: Tone;
};

function getInitials(name: string): string {
  const [first = '', ...others] = name.normalize().match(/(?<!\S)\S/gu) ?? [];

  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function getNameTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);

  return NAME_TONES[hash % NAME_TONES.length] ?? 'secondary';
}

export function Avatar({ name, photo, size = 'regular', tone = getNameTone(name) }: AvatarProps) {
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
      {photo && (
        <Image
          testID="avatar-photo"
          source={photo}
          recyclingKey={photo.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
