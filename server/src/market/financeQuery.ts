import type { ServerSettings } from '../settings';
import type { MarketData } from './marketData';

export function createFinanceQueryAdapter(_settings: ServerSettings, _clock: unknown): MarketData {
  return {};
}
