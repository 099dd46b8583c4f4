import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Locale, User } from '@/api/generated';
import {
  getCurrentUserQueryKey,
  updateCurrentUserMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { useIsSignedIn } from '@/features/auth/session-store';
import { i18n } from '@/lib/i18n';
import { useResolvedLanguage } from '@/lib/i18n/language';

function UserLocaleSync({ language }: { language: Locale }) {
  const queryClient = useQueryClient();
  const { data: user, dataUpdatedAt } = useCurrentUser();
  const { mutate: updateUser } = useMutation({
    ...updateCurrentUserMutation(),
    // Serialises the requests, so the server stores the last selection.
    scope: { id: 'user-locale' },
    onSuccess: ({ locale }) =>
      queryClient.setQueryData<User>(
        getCurrentUserQueryKey(),
        (cachedUser) => cachedUser && { ...cachedUser, locale },
      ),
  });
  const isOutdated = user !== undefined && user.locale !== language;

  // `dataUpdatedAt` retries a failed update after the next fetch of the user.
  useEffect(() => {
    if (isOutdated) {
      updateUser({ body: { locale: language } });
    }
  }, [isOutdated, language, dataUpdatedAt, updateUser]);

  return null;
}

/** Applies the resolved language to i18next and to `User.locale`, which mail and push use. */
export function LanguageSync() {
  const language = useResolvedLanguage();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [language]);

  return isSignedIn ? <UserLocaleSync language={language} /> : null;
}
