import { create } from 'zustand';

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
