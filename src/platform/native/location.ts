import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationAdapter } from '@/platform';

export const location: LocationAdapter = {
  async getCurrentPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: 'refused' };
    }
    try {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return {
        status: 'located',
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyMeters: coords.accuracy,
      };
    } catch {
      // getCurrentPositionAsync rejects when location services are off or there is no fix.
      return { status: 'unavailable' };
    }
  },
};
