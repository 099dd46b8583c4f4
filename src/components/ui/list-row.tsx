import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { tv } from './variants';

const rowVariants = tv({
  base: 'min-h-16 flex-row items-center gap-3 py-3',
  variants: { isPressable: { true: 'active:opacity-70' }, isDisabled: { true: 'opacity-50' } },
});

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
}: ListRowProps) {
  const className = rowVariants({ isPressable: Boolean(onPress), isDisabled });
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" color={isDestructive ? 'danger' : 'foreground'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable role="button" disabled={isDisabled} onPress={onPress} className={className}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" color="muted" />}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );
}
