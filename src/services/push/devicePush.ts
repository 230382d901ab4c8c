import type { Push } from './push';

export function createDevicePush(): Push {
  return {};
}
