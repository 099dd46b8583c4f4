import type { LocalNotification, NotificationPermission, NotificationsAdapter } from '@/platform';

export type FakeNotificationOptions = {
  permission?: NotificationPermission;
  /** The user's answer to the permission dialog. */
  requestResult?: NotificationPermission;
  /** The alert of the notification whose tap launched the app. */
  launchAlertId?: string;
};

export class FakeNotifications implements NotificationsAdapter {
  permission: NotificationPermission;
  readonly shownNotifications: LocalNotification[] = [];

  private readonly requestResult: NotificationPermission;
  private readonly tapListeners = new Set<(alertId: string) => void>();
  private launchAlertId: string | undefined;

  constructor(options: FakeNotificationOptions = {}) {
    this.permission = options.permission ?? 'requestable';
    this.requestResult = options.requestResult ?? 'granted';
    this.launchAlertId = options.launchAlertId;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.requestResult;
    return this.permission;
  }

  async showNotification(notification: LocalNotification) {
    const isGranted = this.permission === 'granted';
    if (isGranted) {
      this.shownNotifications.push(notification);
    }
    return isGranted;
  }

  subscribeToTaps(listener: (alertId: string) => void) {
    this.tapListeners.add(listener);
    if (this.launchAlertId !== undefined) {
      listener(this.launchAlertId);
      this.launchAlertId = undefined;
    }
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification(alertId: string): void {
    this.tapListeners.forEach((listener) => listener(alertId));
  }
}
