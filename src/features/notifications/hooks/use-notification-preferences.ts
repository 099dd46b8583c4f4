import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import {
  getNotificationPreferencesOptions,
  getNotificationPreferencesQueryKey,
  updateNotificationPreferencesMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/components/ui';
import { playErrorHaptic } from '@/lib/haptics';

export function useNotificationPreferences(siteId: string) {
  return useQuery(getNotificationPreferencesOptions({ path: { siteId } }));
}

export function useUpdateNotificationPreferences() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    ...updateNotificationPreferencesMutation(),
    onSuccess: async (preferences, { path }) => {
      const queryKey = getNotificationPreferencesQueryKey({ path });
      // A fetch that started before the update would restore the previous preferences.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preferences);
    },
    onError: (error) => {
      playErrorHaptic();
      showToast({
        title: t('notifications.saveFailed'),
        message: getErrorMessage(error),
        tone: 'danger',
      });
    },
  });
}
