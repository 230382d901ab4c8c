import type { SecureStorage } from '@/services/secureStorage/secureStorage';

export function createBrowserSecureStorage(): SecureStorage {
  return {};
}
