import { Linking } from 'react-native';

import type { Adapters } from '@/platform';

import { DateTimePicker } from './date-time-picker';
import { location } from './location';
import { notifications } from './notifications';
import { pickPhoto } from './photo-picker';
import { QrScanner } from './qr-scanner';
import { shareFile, shareText } from './sharing';
import { tokenStorage } from './token-storage';

export const nativeAdapters: Adapters = {
  tokenStorage,
  location,
  notifications,
  openSystemSettings: () => void Linking.openSettings(),
  QrScanner,
  DateTimePicker,
  pickPhoto,
  shareText,
  shareFile,
};
