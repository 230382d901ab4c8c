import { DAY_MS, toInstant } from '@tickpane/core';

import type { Database } from '../../database/pool';
import type { CacheRecord } from './record';

const RETENTION_MS = 14 * DAY_MS;
const MAX_ROWS_PER_KIND = 100_000;

export interface CacheRow<Value> extends CacheRecord<Value> {
  readonly key: string;
  readonly provider: string;
}

/** The rows of one `kind` in `market_cache`. Writers lock rows in key order to avoid deadlocks. */
interface CacheTable<Value> {
  selectRows(keys: readonly string[]): Promise<CacheRow<Value>[]>;
  /** Leases and returns the rows that need a refresh and that no other process is refreshing. */
  leaseRows(keys: readonly string[], now: number, leaseMs: number): Promise<CacheRow<Value>[]>;
  /** Also releases the leases. */
  saveRows(rows: readonly CacheRow<Value>[]): Promise<void>;
  /** Expires every row when `keys` is omitted. */
  expireRows(keys?: readonly string[]): Promise<void>;
}

const ROW_COLUMNS = `key, value, provider, failure_count AS "failureCount",
  (extract(epoch FROM valid_from) * 1000)::float8 AS "validFrom",
  (extract(epoch FROM valid_until) * 1000)::float8 AS "validUntil"`;

export function createCacheTable<Value>(
  database: Database,
  kind: string,
  provider: string,
): CacheTable<Value> {
  return {
    async selectRows(keys) {
      const { rows } = await database.query<CacheRow<Value>>(
        `SELECT ${ROW_COLUMNS} FROM market_cache WHERE kind = $1 AND key = ANY($2)`,
        [kind, keys],
      );
      return rows;
    },
    async leaseRows(keys, now, leaseMs) {
      // Leases run on the database's clock, which all processes share.
      const { rows } = await database.query<CacheRow<Value>>(
        `INSERT INTO market_cache AS cache (kind, key, provider, leased_until)
         SELECT $1, key, $4, now() + $3 * interval '1 millisecond'
         FROM unnest($2::text[]) AS key ORDER BY key
         ON CONFLICT (kind, key) DO UPDATE SET leased_until = excluded.leased_until
         WHERE cache.leased_until < now()
           AND NOT (cache.provider = $4 AND cache.valid_from <= $5 AND $5 < cache.valid_until)
         RETURNING ${ROW_COLUMNS}`,
        [kind, keys, leaseMs, provider, toInstant(now)],
      );
      return rows;
    },
    async saveRows(rows) {
      await database.query(
        `INSERT INTO market_cache AS cache
           (kind, key, value, provider, failure_count, valid_from, valid_until)
         SELECT $1, key, value, provider, "failureCount",
           to_timestamp("validFrom" / 1000), to_timestamp("validUntil" / 1000)
         FROM json_to_recordset($2) AS row (key text, value json, provider text,
           "failureCount" integer, "validFrom" float8, "validUntil" float8)
         ORDER BY key
         ON CONFLICT (kind, key) DO UPDATE SET
           value = CASE WHEN excluded.failure_count > 0 THEN cache.value ELSE excluded.value END,
           provider = excluded.provider,
           failure_count = excluded.failure_count, valid_from = excluded.valid_from,
           valid_until = excluded.valid_until, leased_until = DEFAULT`,
        [kind, JSON.stringify(rows)],
      );
    },
    async expireRows(keys) {
      await database.query(
        `UPDATE market_cache SET valid_until = valid_from
         WHERE kind = $1 AND ($2::text[] IS NULL OR key = ANY($2))`,
        [kind, keys],
      );
    },
  };
}

/** Keeps a row for two weeks after it expires, but only if it has a value to serve in an outage. */
export async function pruneCacheRows(database: Database, now: number): Promise<void> {
  await database.query(
    `WITH ranked AS (
       SELECT kind, key, row_number() OVER (PARTITION BY kind ORDER BY valid_until DESC) AS rank
       FROM market_cache WHERE value IS NOT NULL
     )
     DELETE FROM market_cache WHERE (kind, key) IN (
       SELECT kind, key FROM market_cache LEFT JOIN ranked USING (kind, key)
       WHERE leased_until < now() AND valid_until < $1
         AND (value IS NULL OR valid_until < $2 OR rank > $3)
       FOR UPDATE OF market_cache SKIP LOCKED
     )`,
    [toInstant(now), toInstant(now - RETENTION_MS), MAX_ROWS_PER_KIND],
  );
}
