import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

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
