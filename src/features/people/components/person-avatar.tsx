import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { Membership } from '@/api/generated';
import { Avatar, Icon } from '@/components/ui';

type PersonAvatarProps = { person: Membership; size?: 'regular' | 'large' };

/** A member's initials, or an envelope for a person who has not joined and so has no name. */
export function PersonAvatar({ person, size = 'regular' }: PersonAvatarProps) {
  if (person.status !== 'invited') {
    return <Avatar name={person.displayName} size={size} />;
  }
  const isLarge = size === 'large';

  return (
    <View
      className={cn(
        'items-center justify-center rounded-full',
        isLarge ? 'size-19 bg-raised' : 'size-11 bg-fill',
      )}
    >
      <Icon name="email-outline" size={isLarge ? 36 : 22} color="muted" />
    </View>
  );
}
