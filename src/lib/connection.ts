import { useMMKVNumber } from 'react-native-mmkv';
import { create } from 'zustand';

import { accountStorage } from '@/lib/storage';

const LAST_SYNC_TIME_KEY = 'last-sync-time';

type ConnectionState = {
  hasNetwork: boolean;
  hasSocketFailed: boolean;
  hasRequestFailed: boolean;
};

/** The app counts as online until a failure is observed, so connecting shows no offline banner. */
export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  hasSocketFailed: false,
  hasRequestFailed: false,
}));

export function useIsOnline(): boolean {
  return useConnectionStore(
    (state) => state.hasNetwork && !state.hasSocketFailed && !state.hasRequestFailed,
  );
}

export function recordSyncTime(): void {
  accountStorage.set(LAST_SYNC_TIME_KEY, Date.now());
}

/** Returns when the server last delivered data, in epoch milliseconds. */
export function useLastSyncTime(): number | undefined {
  const [lastSyncTime] = useMMKVNumber(LAST_SYNC_TIME_KEY, accountStorage);
  return lastSyncTime;
}
