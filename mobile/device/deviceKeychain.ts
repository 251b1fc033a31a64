import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createId } from '../src/services/crypto.service';
import type { Keychain } from '../src/types/ports.types';
import { resolveFile, writeFileAtomically } from './atomicFiles';

const SERVICE_FILE_NAME = 'keychain-service';

/**
 * The iOS keychain outlives the app, but its files do not. Naming the keychain service in a file
 * makes a reinstalled app start signed out, with no terminal password.
 */
function getKeychainService(): string {
  const file = resolveFile(Paths.document, SERVICE_FILE_NAME);
  if (!file.exists) {
    writeFileAtomically(Paths.document, SERVICE_FILE_NAME, new TextEncoder().encode(createId()));
  }
  return file.textSync();
}

function getOptions(): SecureStore.SecureStoreOptions {
  return {
    keychainService: getKeychainService(),
    // A token refresh can end after the screen locks. No secret moves to another phone in a backup.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
}

export const deviceKeychain: Keychain = {
  getItem: async (key) => SecureStore.getItemAsync(key, getOptions()),
  setItem: async (key, value) => SecureStore.setItemAsync(key, value, getOptions()),
  removeItem: async (key) => SecureStore.deleteItemAsync(key, getOptions()),
};
