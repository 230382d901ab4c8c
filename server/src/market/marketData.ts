import type {
  BarSeries,
  ChartRange,
  Decimal,
  Instant,
  IsoDate,
  NewsItem,
  Quote,
  QuoteDetail,
  SymbolMatch,
} from '@tickpane/core';

export interface ProviderQuote extends Omit<Quote, 'changePct' | 'staleAt'> {
  /** The exchange's IANA time zone. */
  readonly timeZone: string;
  /** US listings follow our exchange calendar instead of the provider's `marketState`. */
  readonly isUsListing: boolean;
}

export interface MarketQuote extends Quote, Pick<ProviderQuote, 'timeZone' | 'isUsListing'> {
  /** The exchange's date at `asOf`. It lags today's date until the listing first trades. */
  readonly sessionDate: IsoDate;
}

/** A split-adjusted close. `date` is the exchange's date. */
export interface DailyClose {
  readonly date: IsoDate;
  readonly close: Decimal;
}

/** A 10-for-1 split has numerator 10 and denominator 1. */
export interface Split {
  readonly at: Instant;
  readonly numerator: number;
  readonly denominator: number;
}

/**
 * A source of market data. Null means that the provider has no such symbol or no price for it, and
 * a rejection means an outage. `MarketService` adds caching and back-off.
 */
export interface MarketData {
  /** Symbols whose lookup failed are absent from the result. */
  fetchQuotes(symbols: readonly string[]): Promise<Map<string, ProviderQuote | null>>;
  fetchQuoteDetail(symbol: string): Promise<QuoteDetail | null>;
  fetchBars(symbol: string, range: ChartRange): Promise<BarSeries | null>;
  /** Five years, oldest first. */
  fetchDailyCloses(symbol: string): Promise<DailyClose[]>;
  /** The past year, oldest first. */
  fetchSplits(symbol: string): Promise<Split[]>;
  /** Newest first. */
  fetchMarketNews(): Promise<NewsItem[]>;
  /** Newest first. */
  fetchCompanyNews(symbol: string): Promise<NewsItem[]>;
  searchSymbols(query: string): Promise<SymbolMatch[]>;
}

/** The provider asked for no further calls during `retryAfterMs`. */
export class RateLimitError extends Error {
  constructor(readonly retryAfterMs: number) {
    super(`The market data provider is rate limited for ${retryAfterMs} ms`);
  }
}
