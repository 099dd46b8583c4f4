import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile, Text, type Tone } from '@/components/ui';

type CardHeadingProps = PropsWithChildren<{
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}>;

/** `children` follow the text at the end of the row. */
export function CardHeading({ icon, tone, title, subtitle, children }: CardHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
