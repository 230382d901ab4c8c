import { createMemoryCache } from '@tickpane/server/market/cache/memoryCache';
import { createMarketService } from '@tickpane/server/market/marketService';
import { describe, expect, it } from 'vitest';

import {
  advanceClock,
  CHART_REPLY,
  createSymbol,
  getQuote,
  getQuotes,
  setUpMarketStack,
} from './marketStack';
import { setUpScriptedGateway } from './scriptedGateway';

const gateway = await setUpScriptedGateway();
const stack = setUpMarketStack(gateway);

const DAY_SECONDS = 86_400;

function addListings(count) {
  const symbols = Array.from({ length: count }, createSymbol);
  for (const symbol of symbols) gateway.setListing(symbol);
  return symbols;
}

async function addCachedListing() {
  const [symbol] = addListings(1);
  await getQuote(stack, symbol);
  return symbol;
}

/** Splits the listing 10-for-1 at the gateway, and lets the server fetch its new quote. */
async function applySplit(symbol) {
  const candles = [{ ...CHART_REPLY.candles[0], open: 10, high: 10.2, low: 9.9, close: 10.1 }];
  gateway.setHandler('chart', () => ({ ...CHART_REPLY, candles }));
  gateway.setListing(symbol, { regularMarketPrice: 10.1, regularMarketPreviousClose: 10 });
  advanceClock(stack, 30);
  await getQuote(stack, symbol);
}

function getRequestedBatches(route) {
  return gateway.getRequests(route).map((request) => request.symbols.split(','));
}

describe('the quote cache', () => {
  it('requests each symbol once when requests overlap', async () => {
    const [a, b, c] = addListings(3);
    await Promise.all([getQuotes(stack, a, b), getQuotes(stack, b, c), getQuotes(stack, c, a)]);
    expect(getRequestedBatches('quotes').flat().sort()).toEqual([a, b, c].sort());
  });

  it('merges simultaneous misses into one batch', async () => {
    const symbols = addListings(10);
    await Promise.all(symbols.map((symbol) => stack.context.market.getQuotes([symbol])));
    expect(getRequestedBatches('quotes')).toHaveLength(1);
  });

  it.each([
    ['quotes', 50],
    ['spark', 20],
  ])('fills /%s batches up to the vendor’s limit of %i', async (route, limit) => {
    await getQuotes(stack, ...addListings(200));
    const batchSizes = getRequestedBatches(route).map((batch) => batch.length);
    expect(batchSizes).toEqual(Array(200 / limit).fill(limit));
  });

  it.each([
    ['for 29 seconds while the market is open', '2027-01-06T16:00:00Z', 29, '101'],
    ['for 20 minutes on a weekend', '2027-01-09T16:00:00Z', 1200, '101'],
    ['until it is 30 seconds old', '2027-01-06T16:00:00Z', 30, '105'],
    ['only briefly while the closing print can arrive', '2027-01-06T21:01:00Z', 30, '105'],
    ['only until the market opens', '2027-01-07T14:29:59Z', 1, '105'],
    ['only until the clock is set back', '2027-01-06T16:00:00Z', -DAY_SECONDS, '105'],
  ])('reuses a quote %s', async (_case, fetchedAt, elapsedSeconds, expectedPrice) => {
    stack.clock.freezeAt(fetchedAt);
    const symbol = await addCachedListing();
    gateway.setListing(symbol, { regularMarketPrice: 105 });
    advanceClock(stack, elapsedSeconds);
    expect((await getQuote(stack, symbol)).last).toBe(expectedPrice);
  });

  it('remembers that a symbol is unknown', async () => {
    await getQuote(stack, 'NOPE');
    advanceClock(stack, 120);
    await getQuote(stack, 'NOPE');
    expect(getRequestedBatches('quotes')).toHaveLength(1);
  });
});

describe('the bar cache', () => {
  it('makes one upstream call for many clients', async () => {
    gateway.setHandler('chart', () => CHART_REPLY);
    const url = `/bars?symbol=${createSymbol()}&range=1Y`;
    const responses = await Promise.all(Array.from({ length: 50 }, () => stack.app.inject(url)));
    expect(responses.map((response) => response.json().bars.length)).toEqual(Array(50).fill(1));
    expect(gateway.getRequests('chart')).toHaveLength(1);
  });

  it('replaces bars as soon as a quote shows a split', async () => {
    const symbol = await addCachedListing();
    gateway.setHandler('chart', () => CHART_REPLY);
    await stack.context.market.getBars(symbol, '5Y');

    await applySplit(symbol);

    expect((await stack.context.market.getBars(symbol, '5Y')).bars).toMatchObject([{ c: '10.1' }]);
  });
});

// A second service has its own memory and shares only the database, as another process would.
describe('two servers on one database', () => {
  it('request each quote once between them', async () => {
    const symbols = addListings(150);
    const results = await Promise.all([
      stack.context.market.getQuotes(symbols),
      createMarketService(stack.context).getQuotes(symbols.toReversed()),
    ]);
    expect(results.map((quotes) => quotes.size)).toEqual([150, 150]);
    expect(getRequestedBatches('quotes').flat()).toHaveLength(150);
  });

  it('request a chart once between them', async () => {
    gateway.setHandler('chart', () => CHART_REPLY);
    const symbol = createSymbol();
    const services = [stack.context.market, createMarketService(stack.context)];
    const [first, second] = await Promise.all(
      services.map((market) => market.getBars(symbol, '1D')),
    );
    expect(second).toEqual(first);
    expect(gateway.getRequests('chart')).toHaveLength(1);
  });

  it('both replace their bars after one of them sees a split', async () => {
    const symbol = await addCachedListing();
    const otherServer = createMarketService(stack.context);
    gateway.setHandler('chart', () => CHART_REPLY);
    await otherServer.getBars(symbol, '5Y');

    await applySplit(symbol);

    expect((await otherServer.getBars(symbol, '5Y')).bars).toMatchObject([{ c: '10.1' }]);
  });

  it('take over a refresh whose process exited, once its lease expires', async () => {
    const symbol = await addCachedListing();
    await stack.context.database.query(
      "UPDATE market_cache SET leased_until = now() + interval '300 milliseconds' WHERE key = $1",
      [symbol],
    );
    gateway.setListing(symbol, { regularMarketPrice: 105 });
    advanceClock(stack, 30);
    expect((await stack.context.market.getQuotes([symbol])).get(symbol).last).toBe('105');
  });

  it('do not reuse a quote from a different gateway', async () => {
    const symbol = await addCachedListing();
    gateway.setListing(symbol, { regularMarketPrice: 105, regularMarketTime: 1_700_000_000 });
    const settings = { ...stack.context.settings, MARKET_DATA_URL: 'http://other.invalid' };
    const quotes = await createMarketService({ ...stack.context, settings }).getQuotes([symbol]);
    expect(quotes.get(symbol).last).toBe('105');
  });
});

describe('pruning', () => {
  it.each([
    ['keeps only rows with a value after a day', 1, 1],
    ['removes all rows after two weeks', 15, 0],
  ])('%s', async (_case, dayCount, expectedRowCount) => {
    const symbols = [...addListings(1), createSymbol()];
    await getQuotes(stack, ...symbols);
    advanceClock(stack, dayCount * DAY_SECONDS);
    await stack.jobs.runJob('prune-market-cache');
    const { rows } = await stack.context.database.query(
      'SELECT key FROM market_cache WHERE key = ANY($1)',
      [symbols],
    );
    expect(rows.map((row) => row.key)).toEqual(symbols.slice(0, expectedRowCount));
  });

  it('evicts the least recently used value when memory is full', async () => {
    const loadedKeys = [];
    async function loadRecords([key]) {
      loadedKeys.push(key);
      return new Map([[key, { value: key, validFrom: 0, validUntil: Infinity, failureCount: 0 }]]);
    }
    const policy = { maxSize: 20, batchSize: 1, getSize: () => 10 };
    const cache = createMemoryCache(stack.clock, { loadRecords }, policy);
    for (const key of 'abacab') await cache.getRecords([key]);
    expect(loadedKeys.join('')).toBe('abcb');
  });
});
