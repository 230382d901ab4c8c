import {
  INDEX_SETS,
  isQuoteStale,
  MINUTE_MS,
  type Decimal,
  type IndexMove,
  type NewsItem,
} from '@tickpane/core';

import type { MarketQuote } from '../market/marketData';
import type { MarketService } from '../market/marketService';
import type { SessionMoment } from './schedule';

export interface Move extends IndexMove {
  readonly last: Decimal;
}

/** Moves are ordered as in the tables below, unless a field says otherwise. */
export interface MarketFacts {
  readonly benchmark: Move;
  readonly otherIndexes: readonly Move[];
  /** Best first. Empty unless every sector has a current quote. */
  readonly sectors: readonly Move[];
  /** Largest move first. */
  readonly gainers: readonly Move[];
  readonly losers: readonly Move[];
  readonly overseasIndexes: readonly Move[];
  readonly commodities: readonly Move[];
  readonly companyNews: NewsBySymbol;
  readonly marketNews: readonly NewsItem[];
}

export type NewsBySymbol = ReadonlyMap<string, readonly NewsItem[]>;
export type NewsSource = Pick<MarketService, 'getCompanyNews'>;

type NamesBySymbol = Readonly<Record<string, string>>;

const BENCHMARK = { '^GSPC': 'S&P 500' };
const OTHER_INDEXES = { '^IXIC': 'Nasdaq', '^DJI': 'Dow' };
const OVERSEAS_INDEXES = { '^FTSE': 'London’s FTSE 100', '^N225': 'Tokyo’s Nikkei 225' };
const COMMODITIES = { 'CL=F': 'crude oil', 'GC=F': 'gold' };

const SECTORS = {
  ...Object.fromEntries(
    INDEX_SETS.sectors.members.map(({ symbol, name }) => [symbol, name.toLowerCase()]),
  ),
  XLY: 'consumer discretionary',
  XLP: 'consumer staples',
  XLC: 'communication services',
};

const LARGE_COMPANIES = {
  AAPL: 'Apple',
  ABBV: 'AbbVie',
  AMD: 'AMD',
  AMZN: 'Amazon',
  AVGO: 'Broadcom',
  BA: 'Boeing',
  BAC: 'Bank of America',
  'BRK-B': 'Berkshire Hathaway',
  CAT: 'Caterpillar',
  COST: 'Costco',
  CVX: 'Chevron',
  DIS: 'Disney',
  GOOGL: 'Alphabet',
  HD: 'Home Depot',
  JNJ: 'Johnson & Johnson',
  JPM: 'JPMorgan Chase',
  KO: 'Coca-Cola',
  LLY: 'Eli Lilly',
  META: 'Meta',
  MSFT: 'Microsoft',
  NFLX: 'Netflix',
  NVDA: 'Nvidia',
  ORCL: 'Oracle',
  PG: 'Procter & Gamble',
  TSLA: 'Tesla',
  UNH: 'UnitedHealth',
  V: 'Visa',
  WMT: 'Walmart',
  XOM: 'Exxon Mobil',
};

const MAX_MOVER_COUNT = 2;
const MIN_MOVER_PERCENT = 1;

/** Null when the S&P 500 has no current quote, as during an outage. */
export async function loadBenchmarkMove(
  market: MarketService,
  moment: SessionMoment,
): Promise<Move | null> {
  const [benchmark] = await loadMoves(market, moment, BENCHMARK);
  return benchmark ?? null;
}

export async function loadMarketFacts(
  market: MarketService,
  moment: SessionMoment,
): Promise<MarketFacts | null> {
  const [benchmark, otherIndexes, sectors, companies, overseasIndexes, commodities] =
    await Promise.all([
      loadBenchmarkMove(market, moment),
      loadMoves(market, moment, OTHER_INDEXES),
      loadMoves(market, moment, SECTORS),
      loadMoves(market, moment, LARGE_COMPANIES),
      loadMoves(market, moment, OVERSEAS_INDEXES),
      loadMoves(market, moment, COMMODITIES),
    ]);
  if (!benchmark) return null;

  const gainers = selectMovers(companies, 1);
  const losers = selectMovers(companies, -1);
  const [companyNews, marketNews] = await Promise.all([
    loadCompanyNews(
      market,
      [...gainers, ...losers].map(({ symbol }) => symbol),
    ),
    market.getMarketNews().catch(() => []),
  ]);
  return {
    benchmark,
    otherIndexes,
    sectors: sectors.length === Object.keys(SECTORS).length ? sortMoves(sectors, 1) : [],
    gainers,
    losers,
    overseasIndexes,
    commodities,
    companyNews,
    marketNews,
  };
}

/** A symbol whose news is unavailable has no headlines: the digest is written without them. */
export async function loadCompanyNews(
  source: NewsSource,
  symbols: readonly string[],
): Promise<NewsBySymbol> {
  const entries = symbols.map(
    async (symbol) => [symbol, await source.getCompanyNews(symbol).catch(() => [])] as const,
  );
  return new Map(await Promise.all(entries));
}

export function toIndexMove({ symbol, name, changePct }: Move): IndexMove {
  return { symbol, name, changePct };
}

async function loadMoves(
  market: MarketService,
  moment: SessionMoment,
  names: NamesBySymbol,
): Promise<Move[]> {
  const quotes = await market.getQuotes(Object.keys(names));
  return Object.entries(names).flatMap(([symbol, name]) => {
    const quote = quotes.get(symbol);
    if (!quote?.changePct || !isCurrentQuote(quote, moment)) return [];
    return [{ symbol, name, changePct: quote.changePct, last: quote.last }];
  });
}

function isCurrentQuote(quote: MarketQuote, { session, now, phase }: SessionMoment): boolean {
  if (isQuoteStale(quote, now, false)) return false;
  // Other markets start their next session while the US market is still closed.
  if (!quote.isUsListing) return quote.sessionDate === session.date;
  // A quote from the session's last 20 minutes is not stale overnight, but is not the close.
  return phase === 'close'
    ? Date.parse(quote.asOf) >= Date.parse(session.close) - MINUTE_MS
    : quote.sessionDate >= session.date;
}

function selectMovers(companies: readonly Move[], sign: 1 | -1): Move[] {
  return sortMoves(companies, sign)
    .filter(({ changePct }) => sign * Number(changePct) >= MIN_MOVER_PERCENT)
    .slice(0, MAX_MOVER_COUNT);
}

function sortMoves(moves: readonly Move[], sign: 1 | -1): Move[] {
  return moves.toSorted((a, b) => sign * (Number(b.changePct) - Number(a.changePct)));
}
