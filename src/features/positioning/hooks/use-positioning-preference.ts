import { useMMKVBoolean } from 'react-native-mmkv';

import { accountStorage } from '@/lib/storage';

/** Returns whether indoor positioning is on (undefined until the user chooses), and its setter. */
export function usePositioningPreference(): [boolean | undefined, (isEnabled: boolean) => void] {
  return useMMKVBoolean('is-positioning-enabled', accountStorage);
}
