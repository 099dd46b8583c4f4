import { Linking } from 'react-native';

import type { Adapters } from '@/platform';

import { location } from './location';
import { QrScanner } from './qr-scanner';
import { tokenStorage } from './token-storage';

export const nativeAdapters: Adapters = {
  tokenStorage,
  location,
  openSystemSettings: () => void Linking.openSettings(),
  QrScanner,
};
