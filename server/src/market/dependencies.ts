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
