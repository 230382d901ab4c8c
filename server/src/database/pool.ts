import { userInfo } from 'node:os';
import { Pool, TypeOverrides, types, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export type Database = Pool;
export type Transaction = PoolClient;

/** A pool or an open transaction. */
export type Queryable = Pick<Pool, 'query'>;

interface PoolSettings {
  readonly DATABASE_URL: string;
  readonly DATABASE_POOL_SIZE: number;
}

const CONNECTION_TIMEOUT_MS = 10_000;

/** Releases the advisory locks of a host that failed without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

/** Defaults to the operating-system user like psql. pg reads only `$USER`, which can be unset. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

export function createPool(settings: PoolSettings, logger: Logger): Database {
  // pg parses `date` as local midnight, which shifts the day in some time zones.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, (text) => text);

  const pool = new Pool({
    connectionString: addDefaultUser(settings.DATABASE_URL),
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: typeParsers,
  });

  // Without both listeners, a dropped idle or checked-out connection crashes the process.
  const logError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is destroyed instead of being reused.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
