import { showToast } from '@/components/ui';
import type { Adapters, LocationAdapter, TokenStorage } from '@/platform';

import { BrowserQrScanner } from './browser-qr-scanner';

const TOKEN_KEY = 'session-token';

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const location: LocationAdapter = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable' }),
      );
    }),
};

function openSystemSettings(): void {
  showToast({ title: 'On a phone, this opens the system settings' });
}

export const browserAdapters: Adapters = {
  tokenStorage,
  location,
  openSystemSettings,
  QrScanner: BrowserQrScanner,
};
