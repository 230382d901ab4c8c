import type { Logger } from 'pino';

import { migrateDatabase } from './database/migrate';
import { createPool, type Database } from './database/pool';
import { createMarketService, type MarketService } from './market/marketService';
import type { Services } from './services';
import type { ServerSettings } from './settings';

/** The dependencies of every route and job. */
export interface ServerContext extends Services {
  readonly settings: ServerSettings;
  readonly logger: Logger;
  readonly database: Database;
  readonly market: MarketService;
}

/** Connects to the database and migrates it. The caller ends `database` when it shuts down. */
export async function createContext(
  settings: ServerSettings,
  services: Services,
  logger: Logger,
): Promise<ServerContext> {
  const database = createPool(settings, logger);
  await migrateDatabase(database, logger);
  const dependencies = { ...services, settings, logger, database };
  return { ...dependencies, market: createMarketService(dependencies) };
}
