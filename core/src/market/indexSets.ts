import * as v from 'valibot';

export const INDEX_SET_IDS = [
  'us',
  'world',
  'europe',
  'asia',
  'sectors',
  'commodities',
  'currencies',
  'crypto',
] as const;
export const IndexSetIdSchema = v.picklist(INDEX_SET_IDS);
export type IndexSetId = (typeof INDEX_SET_IDS)[number];

export interface IndexSetMember {
  readonly symbol: string;
  /** Short enough for a widget's card. */
  readonly name: string;
}

interface IndexSet {
  readonly name: string;
  /** At least six, most important first. */
  readonly members: readonly IndexSetMember[];
}

export const INDEX_SETS: Record<IndexSetId, IndexSet> = {
  us: defineIndexSet('US', {
    '^GSPC': 'S&P 500',
    '^IXIC': 'Nasdaq',
    '^DJI': 'Dow',
    '^RUT': 'Russell 2000',
    '^NYA': 'NYSE',
    '^VIX': 'VIX',
  }),
  world: defineIndexSet('World', {
    '^GSPC': 'S&P 500',
    '^FTSE': 'FTSE 100',
    '^N225': 'Nikkei 225',
    '^GDAXI': 'DAX',
    '^HSI': 'Hang Seng',
    '^BSESN': 'Sensex',
  }),
  europe: defineIndexSet('Europe', {
    '^STOXX50E': 'Stoxx 50',
    '^FTSE': 'FTSE 100',
    '^GDAXI': 'DAX',
    '^FCHI': 'CAC 40',
    '^N100': 'Euronext 100',
    '^BFX': 'BEL 20',
  }),
  asia: defineIndexSet('Asia-Pacific', {
    '^N225': 'Nikkei 225',
    '^HSI': 'Hang Seng',
    '000001.SS': 'Shanghai',
    '^BSESN': 'Sensex',
    '^KS11': 'Kospi',
    '^AXJO': 'ASX 200',
  }),
  sectors: defineIndexSet('Sectors', {
    XLK: 'Technology',
    XLF: 'Financials',
    XLV: 'Health care',
    XLE: 'Energy',
    XLI: 'Industrials',
    XLY: 'Discretionary',
    XLP: 'Staples',
    XLC: 'Communication',
    XLU: 'Utilities',
    XLB: 'Materials',
    XLRE: 'Real estate',
  }),
  commodities: defineIndexSet('Commodities', {
    'GC=F': 'Gold',
    'CL=F': 'Crude oil',
    'SI=F': 'Silver',
    'NG=F': 'Natural gas',
    'HG=F': 'Copper',
    'BZ=F': 'Brent',
  }),
  currencies: defineIndexSet('Currencies', {
    'EURUSD=X': 'EUR/USD',
    'USDJPY=X': 'USD/JPY',
    'GBPUSD=X': 'GBP/USD',
    'USDCAD=X': 'USD/CAD',
    'AUDUSD=X': 'AUD/USD',
    'USDCHF=X': 'USD/CHF',
  }),
  crypto: defineIndexSet('Crypto', {
    'BTC-USD': 'Bitcoin',
    'ETH-USD': 'Ethereum',
    'SOL-USD': 'Solana',
    'XRP-USD': 'XRP',
    'DOGE-USD': 'Dogecoin',
    'ADA-USD': 'Cardano',
  }),
};

export function getIndexSetSymbols(id: IndexSetId): string[] {
  return INDEX_SETS[id].members.map(({ symbol }) => symbol);
}

function defineIndexSet(name: string, namesBySymbol: Record<string, string>): IndexSet {
  const entries = Object.entries(namesBySymbol);
  return { name, members: entries.map(([symbol, memberName]) => ({ symbol, name: memberName })) };
}
