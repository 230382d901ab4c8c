import {
  CHART_RANGES,
  getBarsKey,
  isValidSymbol,
  normalizeSymbol,
  type BarSeries,
  type ChartRange,
  type NewsItem,
  type QuoteDetail,
  type SymbolMatch,
} from '@tickpane/core';

import { createExchangeCalendar, type ExchangeCalendar } from './calendar';
import { getMaxWaitMs, type MarketDependencies } from './dependencies';
import type { DailyClose, MarketQuote, Split } from './marketData';
import { createQuoteCache } from './quoteCache';
import { joinQuoteFragments } from './quotesJson';
import { createValueCaches } from './valueCaches';

/**
 * Cached market data, shared by all users and server processes. During an outage each method
 * returns its last good value. With none, the quote methods omit the symbol and the others reject
 * with a 503 `HttpError`. Calls take pool connections, so make them outside transactions.
 */
export interface MarketService {
  readonly calendar: ExchangeCalendar;
  /** Takes any number of symbols. A quote is refetched after 30 seconds while it can change. */
  getQuotes(symbols: readonly string[]): Promise<Map<string, MarketQuote>>;
  /** The serialized `/quotes` reply. Unlike `getQuotes`, it does not wait for a slow provider. */
  getQuotesJson(symbols: readonly string[]): Promise<Buffer>;
  /** Null for an unknown symbol. */
  getQuoteDetail(symbol: string): Promise<QuoteDetail | null>;
  /** Null for an unknown symbol. */
  getBars(symbol: string, range: ChartRange): Promise<BarSeries | null>;
  /** Five years, oldest first. During a session the last close is provisional. */
  getDailyCloses(symbol: string): Promise<DailyClose[]>;
  /** The past year. This call is expensive upstream. */
  getSplits(symbol: string): Promise<Split[]>;
  getMarketNews(): Promise<NewsItem[]>;
  getCompanyNews(symbol: string): Promise<NewsItem[]>;
  searchSymbols(query: string): Promise<SymbolMatch[]>;
  /** Makes the next read of `symbol`, or of everything, call the provider. Last good values stay. */
  expireCaches(symbol?: string): Promise<void>;
}

export function createMarketService(dependencies: MarketDependencies): MarketService {
  const calendar = createExchangeCalendar(dependencies.settings.MARKET_CLOSURES);
  const caches = createValueCaches(dependencies);
  const quoteCache = createQuoteCache(dependencies, calendar, expirePriceHistory);

  async function expirePriceHistory(symbol: string): Promise<void> {
    await caches.bars.expireRecords(CHART_RANGES.map((range) => getBarsKey(symbol, range)));
    for (const cache of [caches.details, caches.dailyCloses, caches.splits]) {
      await cache.expireRecords([symbol]);
    }
  }

  return {
    calendar,
    async getQuotes(symbols) {
      const records = await quoteCache.getRecords(symbols.filter(isValidSymbol));
      const quotes = records.flatMap((record) => record?.value?.quote ?? []);
      return new Map(quotes.map((quote) => [quote.symbol, quote]));
    },
    async getQuotesJson(symbols) {
      const records = await quoteCache.getRecords(symbols, getMaxWaitMs(dependencies));
      const fragments = records
        .map((record) => record?.value?.fragment)
        .filter((fragment) => fragment !== undefined);
      const missing = symbols.filter((_symbol, index) => !records[index]?.value);
      const isOutage = records.every((record) => record && record.failureCount > 0);
      return joinQuoteFragments(fragments, isOutage ? { missing, isOutage } : { missing });
    },
    getQuoteDetail: caches.details.getValue,
    getBars: (symbol, range) => caches.bars.getValue(getBarsKey(symbol, range)),
    getDailyCloses: async (symbol) => (await caches.dailyCloses.getValue(symbol)) ?? [],
    getSplits: async (symbol) => (await caches.splits.getValue(symbol)) ?? [],
    getMarketNews: async () => (await caches.marketNews.getValue('all')) ?? [],
    getCompanyNews: async (symbol) => (await caches.companyNews.getValue(symbol)) ?? [],
    searchSymbols: async (query) => (await caches.searches.getValue(normalizeSymbol(query))) ?? [],
    async expireCaches(symbol) {
      if (symbol === undefined) {
        for (const cache of [quoteCache, ...Object.values(caches)]) await cache.expireRecords();
      } else {
        await quoteCache.expireRecords([symbol]);
        await expirePriceHistory(symbol);
      }
    },
  };
}
