import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { ZoneArtwork } from './zone-artwork';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Defaults to the lit empty room. */
  artwork?: ReactNode;
  action?: ButtonProps;
}>;

export function EmptyState({ title, message, artwork, action, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      {artwork ?? <ZoneArtwork kind="empty" width={264} hasHalo />}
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
