import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../../index';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  deleteItemAsync: async () => undefined,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

afterEach(() => jest.restoreAllMocks());

it('registers a root component that opens on the sign-in screen', async () => {
  const [Root] = registerRootComponent.mock.lastCall;

  await renderAsync(<Root />);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('rejects an http EXPO_PUBLIC_API_URL in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);
  jest.replaceProperty(process.env, 'EXPO_PUBLIC_API_URL', 'http://api.example.com');
  // The URL is validated before these are used, so they need not load a second time.
  jest.doMock('@/application/app', () => ({}));
  jest.doMock('@/platform/native', () => ({}));

  const loadEntry = () => jest.isolateModules(() => jest.requireActual('../../../index'));

  expect(loadEntry).toThrow('must be an https URL');
});
