import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { tv } from './variants';

const frameVariants = tv({
  base: 'border-x border-card-border bg-card px-4',
  variants: {
    isFirst: { true: 'rounded-t-card border-t' },
    isLast: { true: 'rounded-b-card border-b' },
  },
});

type ListItemFrameProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** Draws one row's part of a `ListGroup` card, for virtualised lists. */
export function ListItemFrame({ isFirst, isLast, children }: ListItemFrameProps) {
  return (
    <View className={frameVariants({ isFirst, isLast })}>
      <View className={isFirst ? undefined : 'border-t border-divider'}>{children}</View>
    </View>
  );
}
