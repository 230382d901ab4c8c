import {
  EMPTY_WIDGET_DATA,
  FREE_ENTITLEMENT,
  HOUR_MS,
  WIDGET_DIMENSIONS,
  type Quote,
  type TimeContext,
  type WidgetData,
  type WidgetDimensions,
  type WidgetOptions,
} from '@tickpane/core';

import { buildPortfolio } from '../../../test/fixtures/portfolio';
import {
  buildSampleAllocation,
  buildSampleHistory,
  buildSampleNews,
  buildSampleQuotes,
  SAMPLE_TIME,
} from './sampleBuilders';
import { SAMPLE_DATA } from './sampleData';

interface Scenario {
  readonly data: WidgetData;
  readonly options: Partial<WidgetOptions>;
  readonly time: TimeContext;
}

const LONG_SYMBOL_QUOTES = buildSampleQuotes([
  ['RELIANCE.NS', 'Reliance Industries Limited', '2950.40', '2911.15', { delayed: true }],
  ['BRK-A', 'Berkshire Hathaway Inc.', '712345', '718210'],
  ['BAJAJ-AUTO.NS', 'Bajaj Auto Limited', '8482.45', '7561.30'],
  ['OCDO.L', 'Ocado Group plc', '308.80', '315.20', { currency: 'GBp' }],
  ['EURUSD=X', 'EUR/USD', '1.0912', '1.0912'],
]);

const LONG_NEWS = buildSampleNews([
  [
    'RELIANCE.NS',
    'The International Business Chronicle',
    'Telecommunications conglomerates WARN that WIDESPREAD infrastructure spending will weigh on margins well into the next decade, filings show',
  ],
  [
    '7203.T',
    '東京経済',
    '自動車メーカー各社、円安を追い風に通期の営業利益見通しを相次いで上方修正 🚗',
  ],
  ['MC.PA', 'Économie Hebdo', 'Les valeurs du luxe dégringolent après des prévisions décevantes'],
]);

const EXTREME_QUOTES = buildSampleQuotes([
  ['SHIB-USD', 'Shiba Inu USD', '0.00001234', '0.00001301'],
  ['BTC-KRW', 'Bitcoin KRW', '140512345', '139100000'],
  ['MOON', 'Moonshot Therapeutics', '27.10', '2.03'],
  ['IPO', 'Newly Listed Inc.', '31.50', '31', { prevClose: null, changePct: null, sparkline: '' }],
]);

const EXTREME_PORTFOLIO = buildPortfolio({
  currency: 'CHF',
  total: '1234567890.12',
  dayGain: '-187654321.00',
  dayGainPct: '-13.19',
  unpricedCount: 1,
  history: buildSampleHistory(1.4e9, 1234567890.12, 45),
  allocation: buildSampleAllocation([
    ['GOOGL 1250.5 Call', 'Alphabet Inc. call option', 1.2e9, -217654321],
    ['MOON', 'Moonshot Therapeutics', 32.4e6, 30e6],
  ]),
});

const LONG_DATA = {
  ...buildListData('Emerging markets and other ideas', LONG_SYMBOL_QUOTES),
  marketNews: LONG_NEWS,
  portfolioNews: LONG_NEWS,
};

export const SCENARIOS = {
  Normal: defineScenario({ portfolioDigest: null }),
  'Long symbols': defineScenario(LONG_DATA),
  'Huge and tiny prices': defineScenario({
    ...buildListData('Extremes', EXTREME_QUOTES),
    portfolio: EXTREME_PORTFOLIO,
  }),
  'New user': defineScenario({
    watchlists: [{ id: 'tech', name: 'Tech', symbols: ['TSLA', 'AAPL'] }],
    portfolio: buildPortfolio({ history: SAMPLE_DATA.portfolio?.history.slice(-1) }),
    portfolioDigest: null,
  }),
  'No data': defineScenario({
    ...EMPTY_WIDGET_DATA,
    watchlists: SAMPLE_DATA.watchlists,
    entitlement: SAMPLE_DATA.entitlement,
    isSignedIn: true,
  }),
  'Nothing set up': defineScenario({
    watchlists: [],
    portfolio: buildPortfolio({ connections: [], accounts: [] }),
    portfolioDigest: null,
  }),
  Stale: defineScenario({}, {}, 6),
  Locked: defineScenario({ entitlement: FREE_ENTITLEMENT }, { sourceRef: 'DELETED' }, 10),
  'Hidden amounts': defineScenario({ hideAmounts: true, changeColors: 'blueOrange' }),
  'Larger text': defineScenario({}, { largerText: true }),
  'Larger, long symbols': defineScenario(LONG_DATA, { largerText: true }, 24),
  Transparent: defineScenario({}, { opacity: 0, textColor: 'light' }),
};

export const SIZE_SETS = {
  Standard: Object.values(WIDGET_DIMENSIONS),
  'Small iPhone': parseSizes('148x148 321x148 321x324'),
  'Large iPhone': parseSizes('170x170 364x170 364x382'),
  Android: parseSizes('110x110 130x290 203x220 276x117 401x224 260x460'),
};

function defineScenario(
  data: Partial<WidgetData>,
  options: Partial<WidgetOptions> = {},
  elapsedHours = 0,
): Scenario {
  const time = { ...SAMPLE_TIME, now: SAMPLE_TIME.now + elapsedHours * HOUR_MS };
  return { data: { ...SAMPLE_DATA, ...data }, options, time };
}

function buildListData(name: string, quotes: Record<string, Quote>): Partial<WidgetData> {
  return {
    quotes: { ...SAMPLE_DATA.quotes, ...quotes },
    watchlists: [{ id: 'list', name, symbols: Object.keys(quotes) }],
  };
}

function parseSizes(sizes: string): WidgetDimensions[] {
  return sizes.split(' ').map((size) => {
    const [width = 0, height = 0] = size.split('x').map(Number);
    return { width, height };
  });
}
