import type { ServerSettings } from '../settings';
import type { StoreVerifiers } from './storeVerifiers';

export function createStoreVerifiers(_settings: ServerSettings): StoreVerifiers {
  return {};
}
