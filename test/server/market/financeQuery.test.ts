import { createFinanceQueryAdapter } from '@tickpane/server/market/financeQuery/index';
import { describe, expect, it } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { CHART_REPLY } from './marketStack';
import { setUpScriptedGateway, toUnixSeconds } from './scriptedGateway';

const gateway = await setUpScriptedGateway();

function createAdapter(timeoutMs = 60_000) {
  const settings = { MARKET_DATA_URL: gateway.url, MARKET_DATA_TIMEOUT_MS: timeoutMs };
  return createFinanceQueryAdapter(settings, { now: () => Date.parse(MARKET_OPEN_INSTANT) });
}
const adapter = createAdapter();

it('times out when the gateway never responds', async () => {
  gateway.setHandler('feeds', () => new Promise(() => {}));
  await expect(createAdapter(50).fetchMarketNews()).rejects.toMatchObject({ name: 'TimeoutError' });
});

describe('extended hours', () => {
  async function fetchExtendedHours(fields) {
    gateway.setListing('ACME', { regularMarketPrice: 102, ...fields });
    return (await adapter.fetchQuoteDetail('ACME')).extendedHours;
  }

  it.each([
    ['POST', { state: 'post', price: '96.9', changePct: '-5.00' }],
    ['CLOSED', { state: 'post', price: '96.9', changePct: '-5.00' }],
    ['PRE', { state: 'pre', price: '103.02', changePct: '1.00' }],
  ])('are measured from the close in the state %s', async (marketState, expected) => {
    const fields = { marketState, postMarketPrice: 96.9, preMarketPrice: 103.02 };
    expect(await fetchExtendedHours(fields)).toMatchObject(expected);
  });

  it.each([
    ['the price is an empty object', { marketState: 'POST', postMarketPrice: {} }],
    ['the market is open', { marketState: 'REGULAR', postMarketPrice: 96.9 }],
    [
      'the trade predates the close',
      { marketState: 'POST', postMarketPrice: 96.9, postMarketTime: 9 },
    ],
  ])('are absent when %s', async (_case, fields) => {
    expect(await fetchExtendedHours(fields)).toBeNull();
  });
});

describe('bars', () => {
  it.each([
    ['1D', '100'],
    ['5D', '90'],
  ])('for %s are measured from %s', async (range, prevClose) => {
    gateway.setHandler('chart', () => CHART_REPLY);
    expect(await adapter.fetchBars('ACME', range)).toMatchObject({ prevClose });
  });

  it('skip a candle that lacks a price', async () => {
    const [candle] = CHART_REPLY.candles;
    gateway.setHandler('chart', () => ({
      ...CHART_REPLY,
      candles: [{ ...candle, low: null }, candle],
    }));
    expect((await adapter.fetchBars('ACME', '1M')).bars).toEqual([
      { t: '2027-01-06T13:50:00.000Z', o: '100', h: '102', l: '99', c: '101', v: 900 },
    ]);
  });

  it.each(['M&M.NS', '^GSPC', 'EURUSD=X'])('are requested for %s unchanged', async (symbol) => {
    await adapter.fetchBars(symbol, '5Y');
    expect(gateway.getRequests('chart')).toMatchObject([{ symbol, range: '5y', interval: '1wk' }]);
  });

  it('give daily closes the exchange’s date', async () => {
    const candle = { ...CHART_REPLY.candles[0], timestamp: toUnixSeconds('2026-07-05T23:00:00Z') };
    gateway.setHandler('chart', () => ({
      meta: { exchangeTimezoneName: 'Europe/London' },
      candles: [candle],
    }));
    expect(await adapter.fetchDailyCloses('EURUSD=X')).toEqual([
      { date: '2026-07-06', close: '101' },
    ]);
  });
});

describe('splits', () => {
  it('reject instead of reporting none when the gateway omits the symbol', async () => {
    gateway.setHandler('splits', () => ({ splits: [], errors: [{ symbol: 'ACME' }] }));
    await expect(adapter.fetchSplits('ACME')).rejects.toThrow('omitted');
  });
});

describe('market news', () => {
  async function fetchTitles(...items) {
    const defaults = { source: 'Wire', published: '2027-01-06T09:00:00-05:00' };
    const feed = items.map((item, index) => ({
      ...defaults,
      url: `https://example.com/${index}`,
      ...item,
    }));
    gateway.setHandler('feeds', () => feed);
    return (await adapter.fetchMarketNews()).map((item) => item.title);
  }

  it('is sorted newest first', async () => {
    const newer = { title: 'Newer', published: '2027-01-06T15:00:00Z' };
    expect(await fetchTitles({ title: 'Older' }, newer)).toEqual(['Newer', 'Older']);
  });

  it('is plain text', async () => {
    const title = '<b>S&amp;P</b> yields &lt; 2%,\n it&#8217;s said';
    expect(await fetchTitles({ title })).toEqual(['S&P yields < 2%, it’s said']);
  });

  it.each([
    ['no date', { title: 'Other', published: null }],
    ['an unreadable date', { title: 'Other', published: 'soon' }],
    ['a link that is not a web page', { title: 'Other', url: 'javascript:void(0)' }],
    ['a repeated headline', { title: 'STOCKS RISE' }],
  ])('drops an item with %s', async (_case, item) => {
    expect(await fetchTitles({ title: 'Stocks rise' }, item)).toEqual(['Stocks rise']);
  });
});

describe('company news', () => {
  const article = { title: 'Acme grows', link: 'https://example.com/a' };

  it('keeps only articles related to the symbol', async () => {
    const related = {
      ...article,
      publisher: 'Wire',
      providerPublishTime: 1e9,
      relatedTickers: ['ACME'],
    };
    const unrelated = {
      ...related,
      title: 'Other',
      link: 'https://example.com/b',
      relatedTickers: ['X'],
    };
    gateway.setHandler('search', () => ({ news: [unrelated, related] }));
    expect(await adapter.fetchCompanyNews('ACME')).toMatchObject([
      { symbol: 'ACME', title: 'Acme grows' },
    ]);
  });

  it('falls back to articles with approximate times', async () => {
    gateway.setHandler('search', () => ({ news: [] }));
    gateway.setHandler('news', () => [{ ...article, source: 'Wire', time: '3 hours ago' }]);
    expect(await adapter.fetchCompanyNews('VOD.L')).toMatchObject([
      { publishedAt: '2027-01-06T13:00:00.000Z' },
    ]);
  });
});

describe('search', () => {
  it('puts the exact symbol first and drops symbols that cannot be quoted', async () => {
    const quotes = ['ALLY', 'NOT VALID', 'ALL'].map((symbol) => ({ symbol, exchange: 'NYQ' }));
    gateway.setHandler('lookup', () => ({ quotes }));
    expect((await adapter.searchSymbols('ALL')).map((match) => match.symbol)).toEqual([
      'ALL',
      'ALLY',
    ]);
  });
});
