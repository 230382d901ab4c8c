import type { BarSeries, ChartRange, NewsItem, QuoteDetail, SymbolMatch } from '@tickpane/core';

import { createExchangeCalendar, type ExchangeCalendar } from './calendar';
import type { MarketDependencies } from './dependencies';
import type { DailyClose, MarketQuote, Split } from './marketData';

/**
 * Cached market data, shared by all users and server processes. During an outage each method
 * returns its last good value. With none, the quote methods omit the symbol and the others reject
 * with a 503 `HttpError`. Calls take pool connections, so make them outside transactions.
 */
export interface MarketService {
  readonly calendar: ExchangeCalendar;
  /** Takes any number of symbols. A quote is refetched after 30 seconds while it can change. */
  getQuotes(symbols: readonly string[]): Promise<Map<string, MarketQuote>>;
  /** A serialized `QuotesResponse`. Unlike `getQuotes`, it does not wait for a slow provider. */
  getQuotesJson(symbols: readonly string[]): Promise<string>;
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

export function createMarketService(_dependencies: MarketDependencies): MarketService {
  return { calendar: createExchangeCalendar([]) } as MarketService;
}
