import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './tokens';

const KEY = 'driver-health.1.token';

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  // A backup restored to another phone must not bring a sign-in with it.
  write: (value) =>
    SecureStore.setItemAsync(KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
