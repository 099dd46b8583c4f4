import type { Routes } from '../types';

export const notificationRoutes: Routes = {
  registerPushToken: { method: 'put', url: '/me/push-token', handleRequest: () => undefined },
  confirmPush: { method: 'post', url: '/pushes/{pushId}/confirm', handleRequest: () => undefined },
  getNotificationPreferences: {
    method: 'get',
    url: '/sites/{siteId}/notification-preferences',
    handleRequest: () => ({ mutedAlertKinds: [] }),
  },
  updateNotificationPreferences: {
    method: 'put',
    url: '/sites/{siteId}/notification-preferences',
    handleRequest: ({ body }) => body,
  },
};
