import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorageAdapter } from '../adapters';

const tokenKey = 'sessionToken';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives a reinstall and this file does not, so a reinstall starts signed out. */
function getInstallationMarker(): File {
  return new File(Paths.document, 'installation-marker');
}

export const tokenStorage: TokenStorageAdapter = {
  async getToken() {
    return getInstallationMarker().exists ? SecureStore.getItemAsync(tokenKey, options) : null;
  },
  async setToken(token) {
    await SecureStore.setItemAsync(tokenKey, token, options);
    getInstallationMarker().create({ overwrite: true });
  },
  deleteToken: () => SecureStore.deleteItemAsync(tokenKey, options),
};
