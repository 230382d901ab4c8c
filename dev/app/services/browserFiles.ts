import type { Files } from '@/services/files/files';

export function createBrowserFiles(): Files {
  return {};
}
