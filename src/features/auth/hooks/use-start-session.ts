import { useQueryClient } from '@tanstack/react-query';

import type { Session } from '@/api/generated';
import { getCurrentUserQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { setSessionToken } from '@/features/auth/session-store';
import { useAdapters } from '@/platform';

export function useStartSession(): (session: Session) => Promise<void> {
  const { tokenStorage } = useAdapters();
  const queryClient = useQueryClient();

  return async ({ token, user }) => {
    await tokenStorage.setToken(token);
    queryClient.setQueryData(getCurrentUserQueryKey(), user);
    setSessionToken(token);
  };
}
