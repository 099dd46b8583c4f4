import { tokenStorage } from './token-storage';

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

it('returns the stored token', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  await tokenStorage.setToken('token-2');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});
