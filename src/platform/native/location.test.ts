import { waitFor } from '@testing-library/react-native';
import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

beforeEach(() => requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

test('returns the coordinates and their accuracy', async () => {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 1.28, longitude: 103.85, accuracy: 12 },
  });

  expect(await location.getCurrentPosition()).toEqual({
    status: 'located',
    lat: 1.28,
    lng: 103.85,
    accuracyMeters: 12,
  });
});

test('returns refused without the permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentPosition()).toEqual({ status: 'refused' });
});

test('returns unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

describe('watchPosition', () => {
  const getFirstResult = () => new Promise((resolve) => location.watchPosition(resolve));

  test('reports position updates', async () => {
    watchPositionAsync.mockImplementation(async (_options, onUpdate) =>
      onUpdate({ coords: { latitude: 1.28, longitude: 103.85, accuracy: 4 } }),
    );

    expect(await getFirstResult()).toMatchObject({ status: 'located', accuracyMeters: 4 });
  });

  test('reports refused without the permission', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await getFirstResult()).toEqual({ status: 'refused' });
  });

  test('reports unavailable when the subscription fails', async () => {
    watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await getFirstResult()).toEqual({ status: 'unavailable' });
  });

  test('removes a subscription that was pending when the caller unsubscribed', async () => {
    const subscription = { remove: jest.fn() };
    watchPositionAsync.mockResolvedValue(subscription);
    const unsubscribe = location.watchPosition(jest.fn());

    unsubscribe();

    await waitFor(() => expect(subscription.remove).toHaveBeenCalled());
  });
});
