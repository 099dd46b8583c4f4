import { showToast } from '@/components/ui';
import type {
  Adapters,
  LocationAdapter,
  PositionResult,
  SharedFile,
  TokenStorage,
} from '@/platform';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserNotifications } from './browser-notifications';
import { BrowserQrScanner } from './browser-qr-scanner';

const TOKEN_KEY = 'session-token';

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

function convertPosition({ coords }: GeolocationPosition): PositionResult {
  return {
    status: 'located',
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
}

function convertPositionError(error: GeolocationPositionError): PositionResult {
  return { status: error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable' };
}

const location: LocationAdapter = {
  getCurrentPosition: () =>
    new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    ).then(convertPosition, convertPositionError),

  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(
      (position) => listener(convertPosition(position)),
      (error) => listener(convertPositionError(error)),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

async function shareText(text: string): Promise<void> {
  showToast({ title: 'On a phone, this opens the share sheet', message: text });
}

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickPhoto(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function openSystemSettings(): void {
  showToast({ title: 'On a phone, this opens the system settings' });
}

export const browserAdapters: Adapters = {
  tokenStorage,
  location,
  notifications: browserNotifications,
  openSystemSettings,
  QrScanner: BrowserQrScanner,
  DateTimePicker: BrowserDateTimePicker,
  pickPhoto,
  shareText,
  shareFile: downloadFile,
};
