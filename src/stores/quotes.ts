import { MINUTE_MS, QuoteSchema, type Quote } from '@tickpane/core';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import { getTimeContext } from './currentTime';

const MAX_UNUSED_QUOTE_COUNT = 100;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The one quote cache: every screen and task writes here, and the widgets read from here. */
export const useQuotesStore = createPersistedStore({
  key: 'tickpane.cache.quotes',
  version: 1,
  schema: v.object({ quotes: v.record(v.string(), QuoteSchema) }),
  initialState: { quotes: {} },
});

export function useQuote(symbol: string): Quote | undefined {
  return useQuotesStore((state) => state.quotes[symbol]);
}

/** Ignores quotes older than the cached ones. Unchanged quotes keep their object identity. */
export function saveQuotes(incomingQuotes: readonly Quote[]): void {
  const { quotes } = useQuotesStore.getState();
  const changedEntries = incomingQuotes
    .filter((quote) => shouldReplaceQuote(quotes[quote.symbol], quote))
    .map((quote) => [quote.symbol, quote] as const);
  if (changedEntries.length === 0) return;
  useQuotesStore.setState({ quotes: { ...quotes, ...Object.fromEntries(changedEntries) } });
}

/** Bounds the cache to `usedSymbols` plus the most recently added other quotes. */
export function evictUnusedQuotes(usedSymbols: ReadonlySet<string>): void {
  const quotes = { ...useQuotesStore.getState().quotes };
  const unusedSymbols = Object.keys(quotes).filter((symbol) => !usedSymbols.has(symbol));
  if (unusedSymbols.length <= MAX_UNUSED_QUOTE_COUNT) return;
  for (const symbol of unusedSymbols.slice(0, -MAX_UNUSED_QUOTE_COUNT)) delete quotes[symbol];
  useQuotesStore.setState({ quotes });
}

function shouldReplaceQuote(cached: Quote | undefined, incoming: Quote): boolean {
  if (!cached) return true;
  const cachedTime = Date.parse(cached.asOf);
  if (Date.parse(incoming.asOf) >= cachedTime) return !shallow(cached, incoming);
  // A quote with a future `asOf` would otherwise block every update, and never be dimmed.
  return cachedTime > getTimeContext().now + MAX_CLOCK_SKEW_MS;
}
