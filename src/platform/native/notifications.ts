import * as Notifications from 'expo-notifications';

import { i18n } from '@/lib/i18n';
import type { LocalNotification, NotificationPermission, NotificationsAdapter } from '@/platform';

const CHANNEL_ID = 'alerts';

// Without a handler, the system does not present a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel, or returns it with the user's changes. Returns null on iOS. */
function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    return 'refused';
  }
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  // Android 13 and later report the status `denied` even before the first request.
  return canAskAgain ? 'requestable' : 'refused';
}

async function requestPermission(): Promise<NotificationPermission> {
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function showNotification({ id, title, body, alertId }: LocalNotification): Promise<boolean> {
  // Without the permission, scheduling succeeds although nothing is presented.
  if ((await getPermission()) !== 'granted') {
    return false;
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: alertId === null ? {} : { alertId } },
    // A trigger with only `channelId` fires immediately on both platforms.
    trigger: { channelId: CHANNEL_ID },
  });
  return true;
}

function subscribeToTaps(listener: (alertId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const alertId = response?.notification.request.content.data?.alertId;
    if (typeof alertId === 'string') {
      // The library would otherwise report the same response to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(alertId);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const notifications: NotificationsAdapter = {
  getPermission,
  requestPermission,
  showNotification,
  subscribeToTaps,
};
