import type { SecureStorage } from './secureStorage';

export function createKeychainStorage(): SecureStorage {
  return {};
}
