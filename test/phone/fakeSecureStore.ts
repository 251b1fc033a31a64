import { assertKeychainItem } from '../../dev/ports/deviceLimits';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychainItems = new Map<string, string>();

export async function getItemAsync(key, { keychainService }) {
  assertKeychainItem(key);
  return keychainItems.get(`${keychainService}/${key}`) ?? null;
}

export async function setItemAsync(key, value, { keychainService }) {
  assertKeychainItem(key, value);
  keychainItems.set(`${keychainService}/${key}`, value);
}

export async function deleteItemAsync(key, { keychainService }) {
  assertKeychainItem(key);
  keychainItems.delete(`${keychainService}/${key}`);
}
