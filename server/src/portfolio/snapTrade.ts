import type { ServerSettings } from '../settings';
import type { Brokerage } from './brokerage';

export function createSnapTradeBrokerage(_settings: ServerSettings): Brokerage | null {
  return null;
}
