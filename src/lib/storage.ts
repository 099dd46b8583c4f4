import { createMMKV } from 'react-native-mmkv';

/** Unencrypted storage for the signed-in account's data. Cleared on sign-out. */
export const accountStorage = createMMKV({ id: 'account' });

/** Unencrypted storage for this phone's preferences. Retained on sign-out. */
export const deviceStorage = createMMKV({ id: 'device' });
