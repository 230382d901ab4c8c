import { MINUTE_MS } from '@tickpane/core';

import { HttpError } from '../../http/errors';
import { getMaxWaitMs, type MarketDependencies } from '../dependencies';
import { createMemoryCache, type MemoryCache, type MemoryPolicy } from './memoryCache';
import { createSharedLoader } from './sharedLoader';

const EMPTY_VALUE_TTL_MS = 5 * MINUTE_MS;

interface ValueCachePolicy<Value> extends Omit<MemoryPolicy<Value>, 'batchSize'> {
  readonly kind: string;
  /** Null keeps `previousValue`. */
  fetchValue(key: string, previousValue: Value | null): Promise<Value | null>;
  getTtlMs(value: Value): number;
}

export interface ValueCache<Value> extends Pick<MemoryCache<Value>, 'expireRecords'> {
  /** Rejects with a 503 if the provider fails and there is no last good value. */
  getValue(key: string): Promise<Value | null>;
}

/** A cache for data that the provider serves one key at a time. */
export function createValueCache<Value>(
  dependencies: MarketDependencies,
  { kind, fetchValue, getTtlMs, ...memoryPolicy }: ValueCachePolicy<Value>,
): ValueCache<Value> {
  const loader = createSharedLoader<Value>(dependencies, {
    kind,
    fetchValues: async ([key = ''], previousValues) =>
      new Map([[key, await fetchValue(key, previousValues.get(key) ?? null)]]),
    getValidUntil: (value, now) => now + (value === null ? EMPTY_VALUE_TTL_MS : getTtlMs(value)),
  });
  const cache = createMemoryCache(dependencies.clock, loader, { ...memoryPolicy, batchSize: 1 });

  return {
    expireRecords: cache.expireRecords,
    async getValue(key) {
      const [record] = await cache.getRecords([key], getMaxWaitMs(dependencies));
      if (record && (record.value !== null || record.failureCount === 0)) return record.value;
      throw new HttpError(
        503,
        'market_data_unavailable',
        'Market data is unavailable right now. Try again in a minute.',
      );
    },
  };
}
