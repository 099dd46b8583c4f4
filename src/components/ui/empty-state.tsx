import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { ZoneArtwork } from './zone-artwork';

const SHORT_WINDOW_HEIGHT = 720;

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Defaults to the lit empty room. */
  artwork?: ReactNode;
  action?: ButtonProps;
}>;

export function EmptyState({ title, message, artwork, action, children }: EmptyStateProps) {
  // On a short phone the artwork shrinks, so that the action stays above the tab bar.
  const artworkWidth = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 184 : 264;

  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      {artwork ?? <ZoneArtwork kind="empty" width={artworkWidth} hasHalo />}
      <View className="w-full max-w-80 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button className="min-w-54" {...action} />}
      {children}
    </View>
  );
}
