import type { AnyFormApi } from '@tanstack/react-form';
import { useQueryClient } from '@tanstack/react-query';

import { setServerErrors } from '@/api/errors';
import type { Session } from '@/api/generated';
import { getCurrentUserQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { setSessionToken } from '@/features/auth/session-store';
import { useAdapters } from '@/platform';

type AuthSubmit = (form: AnyFormApi, request: Promise<{ data: Session }>) => Promise<void>;

/** Returns a function that starts the session from `request`, or shows its errors in `form`. */
export function useAuthSubmit(onAuthenticated?: () => void): AuthSubmit {
  const { tokenStorage } = useAdapters();
  const queryClient = useQueryClient();

  return async (form, request) => {
    try {
      const { token, user } = (await request).data;
      onAuthenticated?.();
      await tokenStorage.setToken(token);
      queryClient.setQueryData(getCurrentUserQueryKey(), user);
      setSessionToken(token);
    } catch (error) {
      setServerErrors(form, error);
    }
  };
}
