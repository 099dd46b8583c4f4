import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

type LargeTitleHeaderProps = {
  title: string;
  /** A small link with a chevron above the title. */
  overline?: { label: string; hint?: string; onPress: () => void };
  actions?: ReactNode;
};

export function LargeTitleHeader({ title, overline, actions }: LargeTitleHeaderProps) {
  return (
    <View className="min-h-19 flex-row items-center gap-2 py-3 pr-4 pl-5">
      <View className="flex-1 items-start">
        {overline && (
          // Padding makes the target 44 high; the negative margins keep the label next to the title.
          <Pressable
            role="button"
            aria-label={overline.label}
            accessibilityHint={overline.hint}
            onPress={overline.onPress}
            className="z-10 -mt-2 -mb-4.5 max-w-full flex-row items-center gap-0.5 pt-2 pb-4.5 active:opacity-70"
          >
            <Text variant="captionStrong" color="muted" numberOfLines={1} className="shrink">
              {overline.label}
            </Text>
            <Icon name="chevron-down" size={16} color="muted" />
          </Pressable>
        )}
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
