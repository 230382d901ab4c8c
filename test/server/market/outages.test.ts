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

const FAULTS = {
  'drops connections': (_request, reply) => reply.hijack().raw.destroy(),
  'returns 500': (_request, reply) => reply.status(500).send({ status: 500 }),
  'returns 401': (_request, reply) => reply.status(401).send({ status: 401 }),
  'returns 200 with errors': ({ symbols = '' }) => ({
    quotes: [],
    sparks: [],
    errors: symbols.split(',').map((symbol) => ({ symbol, message: 'Rate limited' })),
  }),
  'returns 200 with HTML': () => '<html>Bad gateway</html>',
  'returns 200 with the wrong shape': () => ({ quotes: [null, 7], sparks: 'no', errors: [] }),
};

const FEED_ITEM = {
  title: 'Stocks rise',
  url: 'https://example.com/a',
  source: 'Wire',
  published: '2027-01-06T10:00:00-05:00',
};

/** Caches a quote at 101, lets it expire, and moves the gateway's price to 105. */
async function addExpiredQuote() {
  const symbol = createSymbol();
  gateway.setListing(symbol);
  const quote = await getQuote(stack, symbol);
  gateway.setListing(symbol, { regularMarketPrice: 105 });
  advanceClock(stack, 60);
  return quote;
}

async function getPrice(market, symbol) {
  return (await market.getQuotes([symbol])).get(symbol)?.last;
}

describe.each(Object.entries(FAULTS))('while the gateway %s', (_fault, faultHandler) => {
  it('the last good quote is served', async () => {
    const expected = await addExpiredQuote();
    gateway.setHandler('*', faultHandler);
    expect(await getQuote(stack, expected.symbol)).toEqual(expected);
  });

  it.each([
    ['/bars?symbol=ACME&range=1M', 'chart', CHART_REPLY, { bars: [{ c: '101' }] }],
    ['/news', 'feeds', [FEED_ITEM], { news: [{ title: 'Stocks rise' }] }],
  ])('the last good copy of %s is served', async (url, route, gatewayReply, expected) => {
    gateway.setHandler(route, () => gatewayReply);
    await stack.app.inject(url);
    gateway.setHandler('*', faultHandler);
    advanceClock(stack, 3600);
    expect((await stack.app.inject(url)).json()).toMatchObject(expected);
  });

  it('a chart with no earlier copy is a 503', async () => {
    gateway.setHandler('*', faultHandler);
    const response = await stack.app.inject(`/bars?symbol=${createSymbol()}&range=1D`);
    expect([response.statusCode, response.json().code]).toEqual([503, 'market_data_unavailable']);
  });

  it('a missed quote is retried ten seconds later', async () => {
    const symbol = createSymbol();
    gateway.setListing(symbol);
    gateway.setHandler('*', faultHandler);
    expect(await getQuotes(stack, symbol)).toEqual({
      quotes: [],
      missing: [symbol],
      isOutage: true,
    });

    gateway.setHandler('*');
    advanceClock(stack, 10);
    expect((await getQuote(stack, symbol)).last).toBe('101');
  });
});

describe('during an outage', () => {
  it('a request does not wait for a slow gateway when it has a last good quote', async () => {
    const expected = await addExpiredQuote();
    const heldReply = new Promise((resolve) => {
      gateway.setHandler('quotes', (_request, reply) => {
        resolve(reply.raw);
        return reply;
      });
    });
    expect(await getQuote(stack, expected.symbol)).toEqual(expected);

    const response = await heldReply;
    expect(response.destroyed).toBe(false);
    response.destroy();
  });

  it('a reply with one of three symbols yields one new, one cached and one missing', async () => {
    const updated = await addExpiredQuote();
    const cached = await addExpiredQuote();
    gateway.setHandler('quotes', () => ({ quotes: [{ symbol: updated.symbol }], errors: [] }));
    expect(await getQuotes(stack, updated.symbol, cached.symbol, 'NEW')).toMatchObject({
      quotes: [{ symbol: updated.symbol, last: '105' }, cached],
      missing: ['NEW'],
    });
  });

  it('an empty feed does not replace the last good news', async () => {
    gateway.setHandler('feeds', () => [FEED_ITEM]);
    await stack.app.inject('/news');
    gateway.setHandler('feeds', () => []);
    advanceClock(stack, 3600);
    expect((await stack.app.inject('/news')).json().news).toHaveLength(1);
  });

  it('the market is still reported as open', async () => {
    gateway.setHandler('*', FAULTS['returns 500']);
    expect((await stack.app.inject('/market/status')).json().state).toBe('open');
  });

  it('a restarted server serves the last good quote from the database', async () => {
    const { symbol } = await addExpiredQuote();
    gateway.setHandler('*', FAULTS['returns 500']);
    expect(await getPrice(createMarketService(stack.context), symbol)).toBe('101');
  });

  it('of the database, quotes still come from the gateway', async () => {
    const { symbol } = await addExpiredQuote();
    const database = { query: () => Promise.reject(new Error('Connection refused')) };
    expect(await getPrice(createMarketService({ ...stack.context, database }), symbol)).toBe('105');
  });
});

describe('back-off', () => {
  it('doubles the delay between retries of a symbol, up to a minute', async () => {
    const symbol = createSymbol();
    const startedAt = stack.clock.now();
    const attemptSeconds = [];
    gateway.setHandler('quotes', (request, reply) => {
      attemptSeconds.push((stack.clock.now() - startedAt) / 1000);
      return FAULTS['returns 500'](request, reply);
    });
    for (let step = 0; step < 20; step++) {
      await getQuote(stack, symbol);
      advanceClock(stack, 10);
    }
    expect(attemptSeconds).toEqual([0, 10, 30, 70, 130, 190]);
  });

  it('stops calling the gateway after five different requests fail', async () => {
    gateway.setHandler('quotes', FAULTS['returns 500']);
    for (let step = 0; step < 8; step++) await getQuote(stack, createSymbol());
    expect(gateway.getRequests('quotes')).toHaveLength(5);
  });

  it.each([
    [119, 1],
    [120, 2],
  ])(
    'has made, %i seconds after a Retry-After of 120, %i calls',
    async (seconds, expectedCount) => {
      gateway.setHandler('quotes', (_request, reply) =>
        reply.status(429).header('retry-after', 120).send(),
      );
      await getQuote(stack, createSymbol());
      advanceClock(stack, seconds);
      await getQuote(stack, createSymbol());
      expect(gateway.getRequests('quotes')).toHaveLength(expectedCount);
    },
  );
});
