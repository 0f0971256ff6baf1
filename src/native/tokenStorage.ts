import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStorage } from '@/models/storage';

const TOKEN_KEY = 'session.token';
const INSTALLATION_MARKER_KEY = 'session.installationMarker';
/** Readable while audio plays under the lock screen, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives the app, and `keyValueStorage` does not. A token without the marker in
 * `keyValueStorage` belongs to an earlier installation and is deleted.
 */
export function createTokenStorage(keyValueStorage: KeyValueStorage): TokenStorage {
  const removeToken = () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  return {
    readToken: async () => {
      if (keyValueStorage.getString(INSTALLATION_MARKER_KEY)) {
        return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
      }
      await removeToken();
      return null;
    },
    writeToken: async (token) => {
      await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
      keyValueStorage.set(INSTALLATION_MARKER_KEY, 'true');
    },
    removeToken,
  };
}
