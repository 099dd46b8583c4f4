import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { confirmPush, type PushEvent } from '@/api/generated';
import { subscribeToPushes } from '@/api/push-events';
import { usePermissionMonitor } from '@/features/notifications/hooks/use-notification-permission';
import { usePushRegistration } from '@/features/notifications/hooks/use-push-registration';
import { useAdapters } from '@/platform';

/** Shows each `push` event. A failure is not reported: the server e-mails an unconfirmed push. */
function usePushDelivery(): void {
  const { notifications } = useAdapters();
  const { mutate: deliverPush } = useMutation({
    mutationFn: async (push: PushEvent) => {
      const isShown = await notifications.showNotification(push);
      if (isShown) {
        await confirmPush({ path: { pushId: push.id }, throwOnError: true });
      }
    },
  });

  useEffect(() => subscribeToPushes(deliverPush), [deliverPush]);
}

function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps((alertId) => navigation.navigate('AlertDetail', { alertId })),
    [notifications, navigation],
  );
}

/** Runs for one session: registers the phone, shows its pushes and opens their alerts. */
export function PushReceiver() {
  usePermissionMonitor();
  usePushRegistration();
  usePushDelivery();
  useNotificationTaps();

  return null;
}
