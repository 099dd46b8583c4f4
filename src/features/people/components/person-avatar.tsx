import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { Membership } from '@/api/generated';
import { Icon } from '@/components/ui';
import { UserAvatar } from '@/features/auth/components/user-avatar';

type PersonAvatarProps = { person: Membership; size?: 'regular' | 'large' };

/** A member's avatar, or an envelope for a person who has not joined and so has no name. */
export function PersonAvatar({ person, size = 'regular' }: PersonAvatarProps) {
  if (person.status !== 'invited') {
    return <UserAvatar name={person.displayName} photoPath={person.photoPath} size={size} />;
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
