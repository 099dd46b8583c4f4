import { type ComponentProps, useMemo } from 'react';

import { client } from '@/api/generated/client.gen';
import { Avatar } from '@/components/ui';
import { useSessionStore } from '@/features/auth/session-store';

type UserAvatarProps = Omit<ComponentProps<typeof Avatar>, 'photo'> & { photoPath: string | null };

/** An `Avatar` that loads `photoPath` from the API with the session's token. */
export function UserAvatar({ photoPath, ...props }: UserAvatarProps) {
  const token = useSessionStore((state) => state.token);
  const photo = useMemo(
    () =>
      photoPath && token
        ? {
            uri: `${client.getConfig().baseURL}${photoPath}`,
            headers: { Authorization: `Bearer ${token}` },
          }
        : undefined,
    [photoPath, token],
  );

  return <Avatar photo={photo} {...props} />;
}
