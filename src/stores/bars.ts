import { BarSeriesSchema, getBarsKey, isPossibleSplit, type BarSeries } from '@tickpane/core';
import * as v from 'valibot';

import { setBoundedEntry } from '@/lib/market/boundedRecord';
import { createPersistedStore } from '@/lib/storage/persistedStore';

// A series takes up to 40 KB, and Android cannot read a stored value of over 2 MB.
const MAX_SERIES_COUNT = 30;

/** `series` is keyed by `getBarsKey`. */
export const useBarsStore = createPersistedStore({
  key: 'tickpane.cache.bars',
  version: 1,
  schema: v.object({ series: v.record(v.string(), BarSeriesSchema) }),
  initialState: { series: {} },
});

/**
 * Replaces the whole series, since a split rescales every past bar. The symbol's other ranges are
 * dropped when their prices may predate a split.
 */
export function saveBars(incoming: BarSeries): void {
  const validEntries = Object.entries(useBarsStore.getState().series).filter(
    ([, cached]) => !isInvalidatedBy(cached, incoming),
  );
  const key = getBarsKey(incoming.symbol, incoming.range);
  useBarsStore.setState({
    series: setBoundedEntry(Object.fromEntries(validEntries), key, incoming, MAX_SERIES_COUNT),
  });
}

function isInvalidatedBy(cached: BarSeries, incoming: BarSeries): boolean {
  const cachedClose = cached.bars.at(-1)?.c;
  const incomingClose = incoming.bars.at(-1)?.c;
  if (cached.symbol !== incoming.symbol || !cachedClose || !incomingClose) return false;
  return isPossibleSplit(cachedClose, incomingClose);
}
