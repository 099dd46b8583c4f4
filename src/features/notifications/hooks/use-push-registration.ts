import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { registerPushTokenMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useNotificationPermission } from '@/features/notifications/hooks/use-notification-permission';
import { useIsOnline } from '@/lib/connection';
import { accountStorage } from '@/lib/storage';
import { useIsForeground } from '@/platform';

const INSTALLATION_ID_KEY = 'installation-id';

function getOrCreateInstallationId(): string {
  const installationId = accountStorage.getString(INSTALLATION_ID_KEY) ?? randomUUID();
  accountStorage.set(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/**
 * Registers this phone for `push` events once the permission is granted. The request is idempotent
 * and repeats after every offline or background period, which also retries a failed one.
 */
export function usePushRegistration(): void {
  const { permission } = useNotificationPermission();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { mutate: registerToken } = useMutation(registerPushTokenMutation());
  const canRegister = permission === 'granted' && isOnline && isForeground;

  useEffect(() => {
    if (canRegister) {
      registerToken({ body: { token: getOrCreateInstallationId() } });
    }
  }, [canRegister, registerToken]);
}
