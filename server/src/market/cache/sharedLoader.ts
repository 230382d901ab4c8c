import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@tickpane/core';

import type { MarketDependencies } from '../dependencies';
import { createCircuitBreaker } from './circuitBreaker';
import { isFresh, type CacheRecords } from './record';
import { createCacheTable, type CacheRow } from './table';

const LEASE_POLL_INTERVAL_MS = 100;
const MAX_CLOCK_SKEW_MS = 5 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

interface SourcePolicy<Value> {
  readonly kind: string;
  /** Null keeps the value in `previousValues`, if any. A key that is absent has failed. */
  fetchValues(
    keys: readonly string[],
    previousValues: ReadonlyMap<string, Value | null>,
  ): Promise<Map<string, Value | null>>;
  getValidUntil(value: Value | null, now: number): number;
}

export interface Loader<Value> {
  /** Returns a record for every key, and never rejects. */
  loadRecords(keys: readonly string[]): Promise<CacheRecords<Value>>;
  /** Expires every record when `keys` is omitted. */
  expireRecords(keys?: readonly string[]): Promise<void>;
}

/**
 * Loads records through PostgreSQL, so that only one of all server processes calls the provider
 * for a key. While the database is unreachable, each process calls the provider itself.
 */
export function createSharedLoader<Value>(
  { settings, database, logger, clock }: MarketDependencies,
  { kind, fetchValues, getValidUntil }: SourcePolicy<Value>,
): Loader<Value> {
  type Row = CacheRow<Value>;
  const provider = new URL(settings.MARKET_DATA_URL).host;
  // A refresh makes at most two provider calls in sequence.
  const leaseMs = 3 * settings.MARKET_DATA_TIMEOUT_MS;
  const table = createCacheTable<Value>(database, kind, provider);
  const circuitBreaker = createCircuitBreaker(clock);

  function logDatabaseError(err: unknown): void {
    logger.warn({ err, kind }, 'Could not access the market cache table');
  }

  async function readOrLeaseRows(keys: string[]): Promise<{ fresh: Row[]; leased: Row[] }> {
    try {
      const now = clock.now();
      const rows = await table.selectRows(keys);
      const fresh = rows.filter((row) => row.provider === provider && isFresh(row, now));
      const expiredKeys = keys.filter((key) => !fresh.some((row) => row.key === key));
      if (expiredKeys.length === 0) return { fresh, leased: [] };
      return { fresh, leased: await table.leaseRows(expiredKeys, now, leaseMs) };
    } catch (error) {
      logDatabaseError(error);
      const emptyRow = { value: null, provider, validFrom: 0, validUntil: 0, failureCount: 0 };
      return { fresh: [], leased: keys.map((key) => ({ ...emptyRow, key })) };
    }
  }

  async function callProvider(rows: Row[]): Promise<Map<string, Value | null>> {
    if (circuitBreaker.isOpen()) return new Map();
    const keys = rows.map((row) => row.key);
    const previousValues = new Map(
      rows.map((row) => [row.key, row.provider === provider ? row.value : null]),
    );
    try {
      const values = await fetchValues(keys, previousValues);
      if (values.size === 0) throw new Error(`The provider failed for all ${keys.length} keys`);
      circuitBreaker.reset();
      return new Map(
        [...values].map(([key, value]) => [key, value ?? previousValues.get(key) ?? null]),
      );
    } catch (err) {
      logger.warn({ err, kind }, 'Market data request failed');
      circuitBreaker.recordFailure(keys.join(), err);
      return new Map();
    }
  }

  async function refreshRows(rows: Row[]): Promise<Row[]> {
    const requestedAt = clock.now();
    const validFrom = requestedAt - MAX_CLOCK_SKEW_MS;
    const values = await callProvider(rows);
    const refreshedRows = rows.map((row): Row => {
      const value = values.get(row.key);
      if (value === undefined) {
        const validUntil = clock.now() + getRetryDelayMs(row.failureCount);
        return { ...row, validFrom, validUntil, failureCount: row.failureCount + 1 };
      }
      const validUntil = getValidUntil(value, requestedAt);
      return { key: row.key, value, provider, validFrom, validUntil, failureCount: 0 };
    });
    await table.saveRows(refreshedRows).catch(logDatabaseError);
    return refreshedRows;
  }

  return {
    async loadRecords(keys) {
      const records: CacheRecords<Value> = new Map();
      while (true) {
        const { fresh, leased } = await readOrLeaseRows(keys.filter((key) => !records.has(key)));
        const refreshed = leased.length > 0 ? await refreshRows(leased) : [];
        for (const row of [...fresh, ...refreshed]) records.set(row.key, row);
        if (records.size === keys.length) return records;
        // Another process holds the remaining leases, until it saves its result or they expire.
        await sleep(LEASE_POLL_INTERVAL_MS);
      }
    },
    async expireRecords(keys) {
      if (!keys) circuitBreaker.reset();
      await table.expireRows(keys).catch(logDatabaseError);
    },
  };
}

function getRetryDelayMs(earlierFailureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** earlierFailureCount, MAX_RETRY_DELAY_MS);
}
