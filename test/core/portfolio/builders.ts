import {
  listNeverConverted,
  valuePortfolio,
  valueReportedHoldings,
  type AccountSnapshot,
  type MarketPrices,
  type PortfolioRecords,
  type ReportedPosition,
  type SyncedAccount,
} from '@tickpane/core';

import { buildQuote, MARKET_OPEN_INSTANT } from '../../fixtures/market';

const SESSION_DATE = '2027-01-06';
export const BOX_EXPIRY = '2027-12-17';
export const BOX_ID = `main_SPX_${BOX_EXPIRY}_100_5000_5100`;

export function buildShares(symbol, quantity, price, overrides = {}): ReportedPosition {
  return {
    symbol,
    name: symbol,
    quoteSymbol: symbol,
    currency: 'USD',
    quantity: String(quantity),
    price: price === null ? null : String(price),
    averageCost: null,
    multiplier: '1',
    isCashEquivalent: false,
    contract: null,
    ...overrides,
  };
}

export function buildBond(symbol, quantity, price, overrides = {}) {
  return buildShares(symbol, quantity, price, {
    quoteSymbol: null,
    multiplier: null,
    ...overrides,
  });
}

export function buildOption(type, strike, quantity, price, overrides = {}) {
  return buildShares(`SPX ${type} ${strike}`, quantity, price, {
    quoteSymbol: null,
    multiplier: '100',
    contract: { underlying: 'SPX', expiry: BOX_EXPIRY, strike: String(strike), type },
    ...overrides,
  });
}

/** Worth 9,800 for each unit of `quantity`. */
export function buildBoxLegs(quantity = 1) {
  return [
    buildOption('call', 5000, quantity, 300),
    buildOption('call', 5100, -quantity, 240),
    buildOption('put', 5100, quantity, 190),
    buildOption('put', 5000, -quantity, 152),
  ];
}

/** Priced so that each 100 points between two strikes are worth 9,800. */
export function buildForward(strike, quantity) {
  const putPrice = 100 + ((strike - 5000) * 98) / 100;
  return [
    buildOption('call', strike, quantity, 300),
    buildOption('put', strike, -quantity, putPrice),
  ];
}

export function buildSyncedAccount({
  id = 'main',
  currency = 'USD',
  cash = 0,
  positions = [],
  total = null,
  previous = null,
} = {}): SyncedAccount {
  const report = {
    total: total === null ? null : { currency, amount: String(total) },
    cash: [{ currency, amount: cash === null ? null : String(cash) }],
    positions,
  };
  const holdings = valueReportedHoldings(id, report, previous, {});
  return {
    id,
    connectionId: 'connection',
    name: id,
    currency,
    asOf: MARKET_OPEN_INSTANT,
    ...holdings,
    neverConverted: listNeverConverted(previous, { currency, ...holdings }, {}),
  };
}

export function buildSnapshot(date, value, flow = 0, overrides = {}): AccountSnapshot {
  const amounts = { value: String(value), flow: String(flow) };
  return { accountId: 'main', currency: 'USD', date, ...amounts, ...overrides };
}

export function buildMarket({
  quotes = [],
  rates = {},
  sessionDate = SESSION_DATE,
} = {}): MarketPrices {
  const sessionQuotes = quotes.map((quote) => ({ sessionDate, ...buildQuote(quote) }));
  return {
    sessionDate,
    rates,
    quotes: new Map(sessionQuotes.map((quote) => [quote.symbol, quote])),
  };
}

export function valueRecords(records: Partial<PortfolioRecords>, market = {}) {
  const emptyRecords = {
    preferredCurrency: null,
    connections: [],
    accounts: [],
    excludedGroupIds: [],
    estimatedFlows: [],
    snapshots: [],
    excludedBoxSnapshots: [],
    pastRates: [],
    benchmarkCloses: [],
  };
  return valuePortfolio({ ...emptyRecords, ...records }, buildMarket(market));
}

export function valueOneAccount(account, market = {}) {
  return valueRecords({ accounts: [buildSyncedAccount(account)] }, market);
}
