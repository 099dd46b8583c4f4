import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationObject,
  type LocationSubscription,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationAdapter, PositionResult } from '@/platform';

const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  distanceInterval: 1,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
};

function convertLocation({ coords }: LocationObject): PositionResult {
  return {
    status: 'located',
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
}

async function subscribeToPosition(
  listener: (result: PositionResult) => void,
): Promise<LocationSubscription | null> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) {
    listener({ status: 'refused' });
    return null;
  }
  const reportUnavailable = () => listener({ status: 'unavailable' });
  try {
    return await watchPositionAsync(
      WATCH_OPTIONS,
      (update) => listener(convertLocation(update)),
      reportUnavailable,
    );
  } catch {
    reportUnavailable();
    return null;
  }
}

export const location: LocationAdapter = {
  async getCurrentPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: 'refused' };
    }
    try {
      return convertLocation(await getCurrentPositionAsync({ accuracy: Accuracy.High }));
    } catch {
      // getCurrentPositionAsync rejects when location services are off or there is no fix.
      return { status: 'unavailable' };
    }
  },

  watchPosition(listener) {
    let isActive = true;
    const pendingSubscription = subscribeToPosition((result) => {
      if (isActive) {
        listener(result);
      }
    });
    return () => {
      isActive = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
