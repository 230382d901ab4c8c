import { INDEX_SETS } from '@tickpane/core';

import { EXCHANGES, type Exchange, type ExchangeCode } from './exchanges';
import {
  COINS,
  DOLLARS_PER_UNIT,
  FUNDS,
  FUTURES,
  INDEXES,
  SHARES_BY_SECTOR,
} from './listingTables';
import { hashText } from './noise';

/** Daily volatility in percent, by the name of a random walk that listings can share. */
type Volatilities = Record<string, number>;

export interface Listing {
  readonly symbol: string;
  readonly name: string;
  readonly quoteType: string;
  readonly exchangeCode: ExchangeCode;
  readonly exchange: Exchange;
  readonly currency: string;
  readonly referencePrice: number;
  readonly shareCount: number | null;
  readonly factors: readonly { seed: number; volatility: number }[];
}

const EXCHANGES_BY_SUFFIX: Record<string, ExchangeCode> = {
  '.L': 'LSE',
  '.DE': 'GER',
  '.T': 'JPX',
  '.TO': 'TOR',
  '.NS': 'NSI',
  '-USD': 'CCC',
  '=X': 'CCY',
};

/** Listings that track the same market as another one, or move against it. */
const INDEX_VOLATILITIES: Record<string, Volatilities> = {
  '^GSPC': { market: 0.8 },
  '^IXIC': { market: 0.9, XLK: 0.4 },
  QQQ: { market: 0.9, XLK: 0.4 },
  '^VIX': { market: -2.2, VIX: 1 },
};

export function buildListings(): Listing[] {
  return [
    ...Object.entries(SHARES_BY_SECTOR).flatMap(([sector, rows]) =>
      rows.map(([symbol, name, price, exchangeCode, billionsOfShares]) => ({
        // The walk is named after the company, so that its share classes move together.
        ...buildListing([symbol, name, price, exchangeCode], 'EQUITY', {
          market: 0.8,
          [sector]: 0.6,
          [name]: 1.1,
        }),
        shareCount: billionsOfShares * 1e9,
      })),
    ),
    ...INDEXES.map((row) =>
      buildListing(row, 'INDEX', INDEX_VOLATILITIES[row[0]] ?? { market: 0.7, [row[0]]: 0.4 }),
    ),
    ...FUNDS.map((row) => buildListing(row, 'ETF', INDEX_VOLATILITIES[row[0]] ?? { market: 0.8 })),
    ...INDEX_SETS.sectors.members.map(({ symbol, name }) =>
      buildListing([symbol, `${name} sector fund`, 45 + (hashText(symbol) % 110), 'PCX'], 'ETF', {
        market: 0.8,
        [symbol]: 0.6,
      }),
    ),
    ...FUTURES.map((row) => buildListing(row, 'FUTURE', { [row[0]]: 1.3 })),
    ...COINS.map((row) => buildListing(row, 'CRYPTOCURRENCY', { crypto: 2, [row[0]]: 1.2 })),
    ...buildCurrencyPairs(),
  ];
}

/** A listing for a symbol outside the tables, on the exchange that its suffix names. */
export function buildCustomListing(symbol: string, price: number): Listing {
  const suffix = /(\.[A-Z]+|-USD|=X)$/.exec(symbol)?.[0] ?? '';
  const exchangeCode = EXCHANGES_BY_SUFFIX[suffix] ?? 'NYQ';
  const volatilities = { market: 0.8, [symbol]: 1.2 };
  return buildListing([symbol, `${symbol} Holdings`, price, exchangeCode], 'EQUITY', volatilities);
}

function buildListing(
  [symbol, name, referencePrice, exchangeCode]: (typeof INDEXES)[number],
  quoteType: string,
  volatilities: Volatilities,
): Listing {
  const exchange = EXCHANGES[exchangeCode];
  return {
    symbol,
    name,
    quoteType,
    exchangeCode,
    exchange,
    currency: exchange.currency,
    referencePrice,
    shareCount: null,
    factors: Object.entries(volatilities).map(([walkName, percent]) => ({
      seed: hashText(walkName),
      volatility: percent / 100,
    })),
  };
}

/** Each currency has one walk, so that cross rates and inverse rates agree. */
function buildCurrencyPairs(): Listing[] {
  const currencies = Object.entries(DOLLARS_PER_UNIT);
  return currencies.flatMap(([base, baseValue]) =>
    currencies
      .filter(([currency]) => currency !== base)
      .map(([currency, value]) => ({
        ...buildListing(
          [`${base}${currency}=X`, `${base}/${currency}`, baseValue / value, 'CCY'],
          'CURRENCY',
          { [base]: 0.25, [currency]: -0.25 },
        ),
        currency,
      })),
  );
}
