import { useEffect } from 'react';
import { create } from 'zustand';

import { type NotificationPermission, useAdapters, useIsForeground } from '@/platform';

const usePermissionStore = create<{ permission?: NotificationPermission }>(() => ({}));

function storePermission(permission: NotificationPermission | undefined): void {
  usePermissionStore.setState({ permission });
}

/** Reads the permission in every foreground period, because the system settings can change it. */
export function usePermissionMonitor(): void {
  const { notifications } = useAdapters();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      void notifications.getPermission().then(storePermission);
    }
  }, [isForeground, notifications]);

  useEffect(() => () => storePermission(undefined), []);
}

/** `permission` is undefined until `usePermissionMonitor` has read it. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const permission = usePermissionStore((state) => state.permission);

  function requestPermission(): void {
    void notifications.requestPermission().then(storePermission);
  }

  return { permission, requestPermission };
}
