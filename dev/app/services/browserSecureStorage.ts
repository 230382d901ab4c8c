import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secureStorage/secureStorage';

/** A browser has no keychain, so secrets are kept unencrypted in localStorage. */
export function createBrowserSecureStorage(): SecureStorage {
  return AsyncStorage;
}
