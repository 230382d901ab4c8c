import { getSessionMoment } from '@tickpane/server/digests/schedule';
import { createExchangeCalendar } from '@tickpane/server/market/calendar';

import { buildNewsItem } from '../../fixtures/market';

/** Wednesday, 16:15 in New York. */
export const AFTER_CLOSE_INSTANT = '2027-01-06T21:15:00.000Z';

export function getMomentAt(instant = AFTER_CLOSE_INSTANT) {
  return getSessionMoment(createExchangeCalendar([]), Date.parse(instant));
}

export function buildHeadline(title: string, overrides = {}) {
  const url = `https://news.example/${encodeURIComponent(title)}`;
  return buildNewsItem({ title, source: 'Harbor Wire', url, ...overrides });
}

export function buildMove(name: string, changePct: string, symbol = name) {
  return { symbol, name, changePct, last: '6912.4' };
}

export function buildMarketFacts(overrides = {}) {
  return {
    benchmark: buildMove('S&P 500', '0.62'),
    otherIndexes: [buildMove('Nasdaq', '0.98'), buildMove('Dow', '0.31')],
    sectors: [
      buildMove('technology', '1.40'),
      buildMove('utilities', '0.10'),
      buildMove('energy', '-0.85'),
    ],
    gainers: [buildMove('Nvidia', '3.10', 'NVDA')],
    losers: [buildMove('Chevron', '-1.50', 'CVX')],
    overseasIndexes: [],
    commodities: [],
    companyNews: new Map([['NVDA', [buildHeadline('Nvidia climbs on a data center deal')]]]),
    marketNews: [buildHeadline('Treasury yields are steady', { source: 'Ledger Daily' })],
    ...overrides,
  };
}
