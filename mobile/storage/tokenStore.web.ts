import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from './tokens';
import { WEB_TOKEN_KEY } from './keys';

/** A browser has no keychain. The server's content policy keeps other scripts away from this storage. */
export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(WEB_TOKEN_KEY),
  write: (value) => AsyncStorage.setItem(WEB_TOKEN_KEY, value),
  clear: () => AsyncStorage.removeItem(WEB_TOKEN_KEY),
};
