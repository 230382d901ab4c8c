import { EMPTY_WIDGET_DATA, type MarketStatus, type WidgetData } from '@tickpane/core';

import { buildDigest, buildPortfolioDigest } from '../../../test/fixtures/digests';
import { MARKET_OPEN_INSTANT } from '../../../test/fixtures/market';
import { buildPortfolio } from '../../../test/fixtures/portfolio';
import {
  buildSampleAllocation,
  buildSampleHistory,
  buildSampleNews,
  buildSampleQuotes,
} from './sampleBuilders';

const STOCK_QUOTES = buildSampleQuotes([
  ['AAPL', 'Apple Inc.', '244.60', '241.53'],
  ['NVDA', 'NVIDIA Corporation', '138.85', '134.68'],
  ['TSLA', 'Tesla, Inc.', '355.84', '362.10'],
  ['MSFT', 'Microsoft Corporation', '408.43', '406.12'],
  ['AMZN', 'Amazon.com, Inc.', '228.68', '230.37'],
  ['GOOGL', 'Alphabet Inc.', '185.23', '183.61'],
  ['META', 'Meta Platforms, Inc.', '736.67', '728.56'],
  ['AMD', 'Advanced Micro Devices, Inc.', '113.10', '114.52'],
  ['NFLX', 'Netflix, Inc.', '105.86', '104.37'],
  ['AVGO', 'Broadcom Inc.', '233.04', '235.80'],
  ['CRM', 'Salesforce, Inc.', '326.54', '324.11'],
  ['ORCL', 'Oracle Corporation', '174.16', '173.86'],
  ['ADBE', 'Adobe Inc.', '460.16', '459.22'],
  ['INTC', 'Intel Corporation', '23.60', '24.13'],
  ['SHOP', 'Shopify Inc.', '128.35', '125.02'],
  ['UBER', 'Uber Technologies, Inc.', '79.42', '80.29'],
]);

const INDEX_QUOTES = buildSampleQuotes([
  ['^GSPC', 'S&P 500', '6912.40', '6869.81'],
  ['^IXIC', 'Nasdaq Composite', '23026.77', '22803.30'],
  ['^DJI', 'Dow Jones Industrial Average', '48546.08', '48444.35'],
  ['^RUT', 'Russell 2000', '2479.98', '2491.10'],
  ['^NYA', 'NYSE Composite', '22130.49', '22056.80'],
  ['^VIX', 'CBOE Volatility Index', '14.77', '15.10'],
]);

const SESSIONS = [6, 7].map((day) => ({
  date: `2027-01-0${day}`,
  preOpen: `2027-01-0${day}T09:00:00.000Z`,
  open: `2027-01-0${day}T14:30:00.000Z`,
  close: `2027-01-0${day}T21:00:00.000Z`,
  postClose: `2027-01-0${day + 1}T01:00:00.000Z`,
}));

const MARKET_STATUS: MarketStatus = {
  state: 'open',
  nextChange: '2027-01-06T21:00:00.000Z',
  fetchedAt: MARKET_OPEN_INSTANT,
  changes: SESSIONS.flatMap((session): MarketStatus['changes'] => [
    { at: session.preOpen, state: 'pre' },
    { at: session.open, state: 'open' },
    { at: session.close, state: 'post' },
    { at: session.postClose, state: 'closed' },
  ]).filter(({ at }) => at > MARKET_OPEN_INSTANT),
  sessions: SESSIONS,
  nextHoliday: { date: '2027-01-18', name: 'Martin Luther King Jr. Day' },
};

const NEWS = buildSampleNews([
  ['NVDA', 'Harbor Wire', 'Chipmakers lift the Nasdaq as data center orders climb'],
  [
    'AAPL',
    'Ledger Daily',
    'Apple suppliers report a stronger holiday quarter than analysts expected',
  ],
  ['MSFT', 'Bell Report', 'Cloud spending holds up in a new survey'],
  [
    'TSLA',
    'Harbor Wire',
    'Electric carmakers slip after December deliveries fall short of forecasts',
  ],
  ['AMZN', 'Ledger Daily', 'Online retailers brace for a record wave of returns'],
  ['VTI', 'Bell Report', 'Treasury yields ease before Friday’s jobs report'],
  ['META', 'Harbor Wire', 'Ad budgets are set to grow again this year'],
]);

/** An AI subscriber during an ordinary session. The headlines and their publishers are invented. */
export const SAMPLE_DATA: WidgetData = {
  ...EMPTY_WIDGET_DATA,
  quotes: { ...STOCK_QUOTES, ...INDEX_QUOTES },
  watchlists: [{ id: 'tech', name: 'Tech', symbols: Object.keys(STOCK_QUOTES) }],
  marketStatus: MARKET_STATUS,
  marketNews: NEWS,
  companyNews: { AAPL: NEWS.slice(1) },
  marketDigest: buildDigest(),
  portfolio: buildPortfolio({
    total: '128406.52',
    dayGain: '1069.70',
    dayGainPct: '0.84',
    history: buildSampleHistory(104200, 128406.52, 400),
    allocation: buildSampleAllocation([
      ['VTI', 'Vanguard Total Stock Market', 41220, 246.1],
      ['NVDA', 'NVIDIA Corporation', 27770, 834],
      ['AAPL', 'Apple Inc.', 24460, 307],
      ['TSLA', 'Tesla, Inc.', 12454, -219.1],
      ['AMZN', 'Amazon.com, Inc.', 11434, -84.5],
      ['BND', 'Vanguard Total Bond Market', 7240, -13.8],
    ]),
  }),
  portfolioNews: NEWS,
  portfolioDigest: buildPortfolioDigest(),
  entitlement: { tier: 'ai', expiresAt: null, source: 'apple' },
  isSignedIn: true,
};
