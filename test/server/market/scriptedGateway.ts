import { fastify } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';

export function toUnixSeconds(instant) {
  return Date.parse(instant) / 1000;
}

const DEFAULT_LISTING = {
  longName: 'Acme Inc.',
  currency: 'USD',
  exchange: 'NYQ',
  exchangeTimezoneName: 'America/New_York',
  exchangeDataDelayedBy: 0,
  quoteType: 'EQUITY',
  marketState: 'REGULAR',
  regularMarketPrice: 101,
  regularMarketPreviousClose: 100,
  regularMarketTime: toUnixSeconds(MARKET_OPEN_INSTANT),
};

export const LONDON_LISTING = {
  currency: 'GBp',
  exchange: 'LSE',
  exchangeTimezoneName: 'Europe/London',
  exchangeDataDelayedBy: 15,
};

/** A gateway whose listings and replies each test sets. It is reset before each test. */
export async function setUpScriptedGateway() {
  const listings = new Map();
  const handlers = new Map();
  const requests = [];

  const defineBatchHandler = (key, buildRow) => (request) => {
    const symbols = request.symbols.split(',').reverse();
    return {
      [key]: symbols.filter((s) => listings.has(s)).map((s) => buildRow(listings.get(s))),
      errors: symbols
        .filter((symbol) => !listings.has(symbol))
        .map((symbol) => ({ symbol, message: 'Symbol not found in response' })),
    };
  };
  const defaultHandlers = {
    quotes: defineBatchHandler('quotes', (row) => ({ ...row, regularMarketTime: null })),
    spark: defineBatchHandler('sparks', (meta) => ({
      symbol: meta.symbol,
      meta,
      closes: [99, 101],
    })),
    quote: ({ symbol }) => listings.get(symbol),
  };

  const server = fastify({ forceCloseConnections: true });
  server.get('/v2/:route/:symbol?', async ({ params, query }, reply) => {
    const request = { ...query, ...params };
    requests.push(request);
    const handler =
      handlers.get('*') ?? handlers.get(params.route) ?? defaultHandlers[params.route];
    return (await handler?.(request, reply)) ?? reply.status(404).send({ status: 404 });
  });

  beforeEach(() => {
    listings.clear();
    handlers.clear();
    requests.length = 0;
  });
  afterAll(() => server.close());

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    setListing: (symbol, fields = {}) =>
      listings.set(symbol, { ...DEFAULT_LISTING, symbol, ...fields }),
    /** `route` is a route's name, or `*` for all. Omitting `handler` restores the default. */
    setHandler: (route, handler?) => handlers.set(route, handler),
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
