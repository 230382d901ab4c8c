import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStorage } from './secureStorage';

export function createKeychainStorage(): SecureStorage {
  // The default, WHEN_UNLOCKED, fails in a background refresh while the phone is locked.
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => getItemAsync(key, options),
    setItem: (key, value) => setItemAsync(key, value, options),
    removeItem: (key) => deleteItemAsync(key, options),
  };
}
