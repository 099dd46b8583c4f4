import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

type AuthHeadingProps = { artwork: ReactNode; title: string; subtitle: string };

export function AuthHeading({ artwork, title, subtitle }: AuthHeadingProps) {
  return (
    <View className="items-center pt-3 pb-1">
      {artwork}
      <Text role="heading" variant="largeTitle" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-0.5 max-w-80 text-center">
        {subtitle}
      </Text>
    </View>
  );
}
