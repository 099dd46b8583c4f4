import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/features/notifications/hooks/use-notification-permission';
import { useAdapters } from '@/platform';

/** Offers notifications, or explains that they are off. Renders nothing once they are granted. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();

  switch (permission) {
    case 'requestable':
      return (
        <Banner
          tone="info"
          icon="bell-ring-outline"
          message={t('notifications.prompt.offer')}
          action={{ label: t('notifications.prompt.enable'), onPress: requestPermission }}
        />
      );
    case 'refused':
      return (
        <Banner
          icon="bell-off-outline"
          message={t('notifications.prompt.refused')}
          action={{ label: t('notifications.prompt.openSettings'), onPress: openSystemSettings }}
        />
      );
    default:
      return null;
  }
}
