import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@tickpane/core';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import type { Clock } from '../../clock';
import { isFresh, type CacheRecord } from './record';
import type { Loader } from './sharedLoader';

const MAX_CONCURRENT_BATCHES = 6;
const BATCH_WINDOW_MS = 5;
/** Another process can expire a shared record early, as after a split, so it is reloaded this often. */
const MAX_MEMORY_TTL_MS = 30 * SECOND_MS;

export interface MemoryPolicy<Value> {
  /** The limit on the sum of `getSize` over all values. */
  readonly maxSize: number;
  readonly batchSize: number;
  getSize(value: Value): number;
}

export interface MemoryCache<Value> {
  /**
   * Returns the record of each key, in order. If every key has been loaded before and the refresh
   * takes over `maxWaitMs`, the expired values are returned while the refresh continues.
   */
  getRecords(
    keys: readonly string[],
    maxWaitMs?: number,
  ): Promise<(CacheRecord<Value> | undefined)[]>;
  /** Expires every record when `keys` is omitted. */
  expireRecords(keys?: readonly string[]): Promise<void>;
}

interface Batch {
  readonly keys: string[];
  readonly completion: Promise<void>;
}

/** A bounded cache over `loader`. Concurrent misses are merged by key and loaded in batches. */
export function createMemoryCache<Value>(
  clock: Clock,
  loader: Loader<Value>,
  { maxSize, batchSize, getSize }: MemoryPolicy<Value>,
): MemoryCache<Value> {
  const records = new LRUCache<string, CacheRecord<Value>>({
    maxSize,
    sizeCalculation: ({ value }) => (value === null ? 1 : Math.max(getSize(value), 1)),
  });
  const pendingLoads = new Map<string, Promise<void>>();
  const limitConcurrency = pLimit(MAX_CONCURRENT_BATCHES);
  let openBatch: Batch | null = null;

  async function loadBatch(keys: readonly string[]): Promise<void> {
    if (openBatch?.keys === keys) openBatch = null;
    try {
      for (const [key, record] of await loader.loadRecords(keys)) {
        // The loader has no last good value while the database is unreachable.
        const value = record.value ?? records.peek(key)?.value ?? null;
        const validUntil = Math.min(record.validUntil, clock.now() + MAX_MEMORY_TTL_MS);
        records.set(key, { ...record, value, validUntil });
      }
    } finally {
      for (const key of keys) pendingLoads.delete(key);
    }
  }

  function enqueueKey(key: string): Promise<void> {
    if (!openBatch || openBatch.keys.length === batchSize) {
      const keys: string[] = [];
      const completion = sleep(BATCH_WINDOW_MS).then(() => limitConcurrency(loadBatch, keys));
      openBatch = { keys, completion };
    }
    openBatch.keys.push(key);
    pendingLoads.set(key, openBatch.completion);
    return openBatch.completion;
  }

  return {
    async getRecords(keys, maxWaitMs) {
      const now = clock.now();
      const cachedRecords = keys.map((key) => records.get(key));
      const expiredKeys = keys.filter((_key, index) => !isFresh(cachedRecords[index], now));
      if (expiredKeys.length === 0) return cachedRecords;

      const refresh = Promise.all(
        expiredKeys.map((key) => pendingLoads.get(key) ?? enqueueKey(key)),
      );
      const hasFallback =
        !cachedRecords.includes(undefined) && cachedRecords.some((record) => record?.value);
      if (maxWaitMs === undefined || !hasFallback) await refresh;
      else await Promise.race([refresh, sleep(maxWaitMs, null, { ref: false })]);
      return keys.map((key) => records.get(key));
    },
    async expireRecords(keys) {
      // A load in flight may predate the change that made the records obsolete.
      await Promise.allSettled(keys?.map((key) => pendingLoads.get(key)) ?? pendingLoads.values());
      await loader.expireRecords(keys);
      for (const key of keys ?? [...records.keys()]) {
        const record = records.peek(key);
        if (record) records.set(key, { ...record, validUntil: record.validFrom });
      }
    },
  };
}
