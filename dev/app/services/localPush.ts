import type { Push } from '@/services/push/push';

export function createLocalPush(): Push {
  return {};
}
