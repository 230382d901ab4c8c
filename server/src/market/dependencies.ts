import type { Logger } from 'pino';

import type { Clock } from '../clock';
import type { Database } from '../database/pool';
import type { ServerSettings } from '../settings';
import type { MarketData } from './marketData';

export interface MarketDependencies {
  readonly settings: ServerSettings;
  readonly database: Database;
  readonly logger: Logger;
  readonly clock: Clock;
  readonly marketData: MarketData;
}

/** How long a request waits for a refresh when it could serve a last good value instead. */
export function getMaxWaitMs({ settings }: MarketDependencies): number {
  return settings.MARKET_DATA_TIMEOUT_MS / 4;
}
