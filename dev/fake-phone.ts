import { act } from '@testing-library/react-native';
import * as Network from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Replaces the network state and the app state in Jest, and returns their setters. */
export function createFakePhone(hasNetwork: boolean) {
  const networkListeners = new Set<(state: Network.NetworkState) => void>();
  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  const networkState = { isConnected: hasNetwork };

  jest.spyOn(Network, 'getNetworkStateAsync').mockResolvedValue(networkState);
  jest
    .spyOn(Network, 'addNetworkStateListener')
    .mockImplementation((listener) => addListener(networkListeners, listener));
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener));

  return {
    hasNetwork: () => networkState.isConnected,
    async setHasNetwork(isConnected: boolean) {
      networkState.isConnected = isConnected;
      await act(async () => networkListeners.forEach((listener) => listener(networkState)));
    },
    async setAppState(status: AppStateStatus) {
      await act(async () => appStateListeners.forEach((listener) => listener(status)));
    },
  };
}
