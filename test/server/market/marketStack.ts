import { beforeEach } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { setUpSharedStack } from '../support/testStack';

export const CHART_REPLY = {
  meta: { exchangeTimezoneName: 'America/New_York', previousClose: 100, chartPreviousClose: 90 },
  candles: [{ timestamp: 1799243400, open: 100, high: 102, low: 99, close: 101, volume: 900 }],
};

/** One server per file that reads from `gateway`. Tests stay independent by using their own symbols. */
export function setUpMarketStack(gateway, environment = {}) {
  const stack = setUpSharedStack({ environment: { MARKET_DATA_URL: gateway.url, ...environment } });
  beforeEach(async () => {
    stack.clock.freezeAt(MARKET_OPEN_INSTANT);
    await stack.context.market.expireCaches();
  });
  return stack;
}

export async function getQuotes(stack, ...symbols) {
  return (await stack.app.inject({ url: '/quotes', query: { symbols: symbols.join() } })).json();
}

export async function getQuote(stack, symbol) {
  return (await getQuotes(stack, symbol)).quotes[0];
}

export function advanceClock(stack, seconds) {
  stack.clock.freezeAt(stack.clock.now() + seconds * 1000);
}

let symbolCount = 0;

export function createSymbol() {
  return `S${symbolCount++}`;
}
