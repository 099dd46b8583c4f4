import { Linking } from 'react-native';

import { nativeAdapters } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

it('opens the system settings through Linking', () => {
  nativeAdapters.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
