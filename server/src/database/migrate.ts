import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import Postgrator from 'postgrator';

import { createWorkerLogger } from '../jobs/workerLogger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { runInTransaction, type Database } from './pool';

/** Applies pending migrations atomically. The advisory lock serializes concurrent processes. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('tickpane:migrations'))");
    await runMigrations({ pgPool: database, logger: createWorkerLogger(logger) });

    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: `${MIGRATIONS_DIRECTORY}/*.sql`,
      schemaTable: 'schema_version',
      execQuery: (sql) => transaction.query(sql),
    });
    const databaseVersion = await postgrator.getDatabaseVersion();
    const serverVersion = await postgrator.getMaxVersion();
    if (databaseVersion > serverVersion) {
      throw new Error(
        `Database schema version ${databaseVersion} is newer than this server's (${serverVersion})`,
      );
    }
    await postgrator.migrate();
  });
}
