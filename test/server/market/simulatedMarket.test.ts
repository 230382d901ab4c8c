import {
  BarSeriesSchema,
  CHART_RANGES,
  getIndexSetSymbols,
  INDEX_SET_IDS,
  MarketStatusSchema,
  NewsResponseSchema,
  QuoteDetailSchema,
  QuotesResponseSchema,
} from '@tickpane/core';
import * as v from 'valibot';
import { beforeEach, describe, expect, it } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { setUpSharedStack } from '../support/testStack';
import { advanceClock, getQuote, getQuotes } from './marketStack';

const stack = setUpSharedStack();
beforeEach(() => stack.clock.freezeAt(MARKET_OPEN_INSTANT));

const getJson = async (url, query?) => (await stack.app.inject({ url, query })).json();
const sendControl = (method, url, body?) => stack.control.inject({ method, url, body });

describe('the market routes', () => {
  it.each([
    ['/quotes?symbols=AAPL,VOD.L,SHIB-USD', QuotesResponseSchema],
    ['/quotes/detail?symbol=AAPL', QuoteDetailSchema],
    ['/bars?symbol=SHIB-USD&range=1D', BarSeriesSchema],
    ['/news?symbol=AAPL', NewsResponseSchema],
    ['/market/status', MarketStatusSchema],
  ])('respond to %s with exactly the declared fields', async (url, schema) => {
    const body = await getJson(url);
    expect(v.parse(schema, body)).toEqual(body);
  });

  it.each([
    ['M&M.NS', 'M&M.NS', 'NSE'],
    ['^GSPC', '^GSPC', 'Index'],
    ['EURUSD=X', 'EURUSD=X', 'Currency'],
    ['brk.b', 'BRK-B', 'NYSE'],
    ['apple', 'AAPL', 'Nasdaq'],
  ])('find %s as %s', async (q, symbol, exchange) => {
    expect((await getJson('/symbols', { q })).results[0]).toMatchObject({ symbol, exchange });
  });

  it.each([' ', 'A'.repeat(21), 'A\0B'])('refuse the search %j', async (q) => {
    expect((await getJson('/symbols', { q })).code).toBe('invalid_request');
  });

  it.each(['/quotes/detail?symbol=NOPE', '/bars?symbol=NOPE&range=1D'])(
    'respond to %s with unknown_symbol',
    async (url) => expect((await getJson(url)).code).toBe('unknown_symbol'),
  );
});

describe('the simulated market', () => {
  it('lists every member of every index set', async () => {
    const { missing } = await getQuotes(stack, ...INDEX_SET_IDS.flatMap(getIndexSetSymbols));
    expect(missing).toEqual([]);
  });

  it.each(['MSFT', 'BRK-A', 'RELIANCE.NS', 'SHIB-USD'])(
    'ends every chart of %s at its quote',
    async (symbol) => {
      const { last } = await getQuote(stack, symbol);
      for (const range of CHART_RANGES) {
        expect((await getJson('/bars', { symbol, range })).bars.at(-1).c).toBe(last);
      }
    },
  );

  it('shows a set price to the next request', async () => {
    await getQuote(stack, 'KO');
    await sendControl('PUT', '/prices/KO', { last: '101', prevClose: '99' });
    expect(await getQuote(stack, 'KO')).toMatchObject({ last: '101', prevClose: '99' });
  });

  it('gives a new symbol a history that ends at its set prices', async () => {
    await sendControl('PUT', '/prices/ACME', { last: 3.15, prevClose: 3 });
    const { bars } = await getJson('/bars?symbol=ACME&range=1M');
    expect(bars.slice(-2)).toMatchObject([{ c: '3' }, { c: '3.15' }]);
  });

  it('makes a set price the next session’s previous close', async () => {
    await sendControl('PUT', '/prices/PG', { last: 106, prevClose: 100 });
    advanceClock(stack, 86_400);
    expect(await getQuote(stack, 'PG')).toMatchObject({ last: '106', changePct: '0.00' });
  });

  it('reports a split and rescales the price', async () => {
    await sendControl('PUT', '/prices/LLY', { last: 1010, prevClose: 1000 });
    await sendControl('POST', '/splits/LLY', { numerator: 10, denominator: 1 });
    expect(await getQuote(stack, 'LLY')).toMatchObject({ last: '101', prevClose: '100' });
    expect(await stack.context.market.getSplits('LLY')).toEqual([
      { at: MARKET_OPEN_INSTANT, numerator: 10, denominator: 1 },
    ]);
  });

  it('fails while the outage switch is on, and recovers as soon as it is off', async () => {
    const statusCodes = [];
    for (const outage of [true, false]) {
      await sendControl('PUT', '/switches/market', { outage });
      statusCodes.push((await stack.app.inject('/bars?symbol=NKE&range=1D')).statusCode);
    }
    expect(statusCodes).toEqual([503, 200]);
  });

  it('links each headline to a local page', async () => {
    const [item] = (await getJson('/news', { symbol: 'M&M.NS' })).news;
    const page = await sendControl('GET', new URL(item.url).pathname);
    expect(page.body).toContain(item.title.replace('&', '&amp;'));
  });
});
