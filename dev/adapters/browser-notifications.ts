import type { LocalNotification, NotificationPermission, NotificationsAdapter } from '@/platform';

/** A localStorage key. Set it to `granted` or `refused` to simulate the system settings. */
const PERMISSION_KEY = 'notification-permission';
const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `
  position: fixed; top: 12px; left: 12px; z-index: 1000; width: calc(100% - 24px);
  display: grid; gap: 2px; padding: 14px 18px; border: 1px solid GrayText; border-radius: 22px;
  color-scheme: dark; background: Canvas; color: CanvasText;
  font: 14px/20px Inter-Medium; text-align: left; cursor: pointer;
`;

const tapListeners = new Set<(alertId: string) => void>();

async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'refused' ? permission : 'requestable';
}

function showBanner({ title, body, alertId }: LocalNotification): void {
  const heading = document.createElement('span');
  heading.textContent = title;
  heading.style.fontFamily = 'Inter-Bold';

  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}`;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    if (alertId !== null) {
      tapListeners.forEach((listener) => listener(alertId));
    }
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Stands in for system notifications with a button labelled "Notification: <title>". */
export const browserNotifications: NotificationsAdapter = {
  getPermission,
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  async showNotification(notification) {
    const isGranted = (await getPermission()) === 'granted';
    if (isGranted) {
      showBanner(notification);
    }
    return isGranted;
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
