import {
  computeChangePercent,
  isPossibleSplit,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
  type Instant,
  type Quote,
} from '@tickpane/core';

import { createMemoryCache, type MemoryCache } from './cache/memoryCache';
import { createSharedLoader, type Loader } from './cache/sharedLoader';
import { getExchangeDate, type ExchangeCalendar } from './calendar';
import type { MarketDependencies } from './dependencies';
import type { MarketQuote, ProviderQuote } from './marketData';
import { encodeQuoteFragment } from './quotesJson';

const MAX_QUOTE_COUNT = 60_000;
const BATCH_SIZE = 100;
const STALE_AFTER_MS = 20 * MINUTE_MS;
const LIVE_TTL_MS = 30 * SECOND_MS;
const CLOSED_TTL_MS = 30 * MINUTE_MS;
const UNKNOWN_SYMBOL_TTL_MS = 5 * MINUTE_MS;

/** The closing auction's price can arrive this long after the close on a delayed feed. */
const CLOSING_PRINT_WINDOW_MS = 20 * MINUTE_MS;

interface PreparedQuote {
  readonly quote: MarketQuote;
  /** The API's `Quote`, serialized once per refresh instead of once per request. */
  readonly fragment: Uint8Array;
}

export function createQuoteCache(
  dependencies: MarketDependencies,
  calendar: ExchangeCalendar,
  onPossibleSplit: (symbol: string) => Promise<void>,
): MemoryCache<PreparedQuote> {
  const { clock, marketData } = dependencies;

  const providerLoader = createSharedLoader<ProviderQuote>(dependencies, {
    kind: 'quote',
    async fetchValues(symbols, previousQuotes) {
      const quotes = await marketData.fetchQuotes(symbols);
      for (const [symbol, quote] of quotes) {
        const previous = previousQuotes.get(symbol);
        if (!quote || !previous) continue;
        if (isSuperseded(quote, previous, clock.now())) quotes.set(symbol, previous);
        else if (isPossibleSplit(previous.last, quote.last)) await onPossibleSplit(symbol);
      }
      return quotes;
    },
    getValidUntil: (quote, now) => getValidUntil(quote, calendar, now),
  });

  const preparedLoader: Loader<PreparedQuote> = {
    expireRecords: providerLoader.expireRecords,
    async loadRecords(symbols) {
      const records = [...(await providerLoader.loadRecords(symbols))];
      return new Map(
        records.map(([symbol, record]) => {
          const value = record.value && prepareQuote(record.value, calendar, clock.now());
          return [symbol, { ...record, value }];
        }),
      );
    },
  };

  const policy = { maxSize: MAX_QUOTE_COUNT, batchSize: BATCH_SIZE, getSize: () => 1 };
  return createMemoryCache(clock, preparedLoader, policy);
}

function isSuperseded(quote: ProviderQuote, previous: ProviderQuote, now: number): boolean {
  const previousTime = Date.parse(previous.asOf);
  return Date.parse(quote.asOf) < previousTime && previousTime <= now;
}

function getValidUntil(
  quote: ProviderQuote | null,
  calendar: ExchangeCalendar,
  now: number,
): number {
  if (!quote) return now + UNKNOWN_SYMBOL_TTL_MS;
  // Other exchanges' hours are unknown, so their openings are noticed only by polling.
  if (!quote.isUsListing) return now + LIVE_TTL_MS;
  const settlesAt = Date.parse(calendar.getLatestSession(now).close) + CLOSING_PRINT_WINDOW_MS;
  const ttlMs = now < settlesAt ? LIVE_TTL_MS : CLOSED_TTL_MS;
  return Math.min(now + ttlMs, calendar.getNextChange(now));
}

function prepareQuote(
  providerQuote: ProviderQuote,
  calendar: ExchangeCalendar,
  now: number,
): PreparedQuote {
  const { timeZone, isUsListing, ...fields } = providerQuote;
  const quote: Quote = {
    ...fields,
    changePct: computeChangePercent(fields.last, fields.prevClose),
    marketState: isUsListing ? calendar.getState(now) : fields.marketState,
    staleAt: computeStaleAt(providerQuote, calendar),
  };
  const sessionDate = getExchangeDate(Date.parse(quote.asOf), timeZone);
  return {
    quote: { ...quote, timeZone, isUsListing, sessionDate },
    fragment: encodeQuoteFragment(quote),
  };
}

function computeStaleAt(quote: ProviderQuote, calendar: ExchangeCalendar): Instant | null {
  const tooOldAt = Date.parse(quote.asOf) + STALE_AFTER_MS;
  if (quote.isUsListing) return toInstant(calendar.getFirstOpenMoment(tooOldAt));
  return quote.marketState === 'open' ? toInstant(tooOldAt) : null;
}
