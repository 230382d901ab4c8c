import {
  BarSeriesSchema,
  ChartRangeSchema,
  MarketStatusSchema,
  MAX_SEARCH_QUERY_LENGTH,
  MAX_SYMBOLS_PER_REQUEST,
  NewsResponseSchema,
  QuoteDetailSchema,
  QuotesResponseSchema,
  SymbolSchema,
  SymbolSearchResponseSchema,
} from '@tickpane/core';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';

const SymbolListSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',')),
  v.maxLength(MAX_SYMBOLS_PER_REQUEST, `At most ${MAX_SYMBOLS_PER_REQUEST} symbols are allowed`),
  v.array(SymbolSchema),
  v.transform((symbols) => [...new Set(symbols)]),
);

const SearchQuerySchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('A value is required'),
  v.maxLength(MAX_SEARCH_QUERY_LENGTH, `At most ${MAX_SEARCH_QUERY_LENGTH} characters are allowed`),
  v.regex(/^[^\x00-\x1f]*$/, 'Control characters are not allowed'),
);

export function registerMarketRoutes(app: App, { market, clock }: ServerContext): void {
  app.get(
    '/quotes',
    {
      schema: {
        summary: 'Quotes with sparklines for comma-separated symbols',
        querystring: v.object({ symbols: SymbolListSchema }),
        response: { 200: QuotesResponseSchema },
      },
    },
    async ({ query }, reply) =>
      sendSerializedJson(reply, await market.getQuotesJson(query.symbols)),
  );

  app.get(
    '/quotes/detail',
    {
      schema: {
        summary: 'Statistics and the extended-hours price of a symbol',
        querystring: v.object({ symbol: SymbolSchema }),
        response: { 200: QuoteDetailSchema },
      },
    },
    async ({ query: { symbol } }) =>
      (await market.getQuoteDetail(symbol)) ?? throwUnknownSymbol(symbol),
  );

  app.get(
    '/bars',
    {
      schema: {
        summary: 'Split-adjusted price bars of a symbol',
        querystring: v.object({ symbol: SymbolSchema, range: ChartRangeSchema }),
        response: { 200: BarSeriesSchema },
      },
    },
    async ({ query: { symbol, range } }) =>
      (await market.getBars(symbol, range)) ?? throwUnknownSymbol(symbol),
  );

  app.get(
    '/news',
    {
      schema: {
        summary: 'News of a symbol, or market news without one',
        querystring: v.object({ symbol: v.optional(SymbolSchema) }),
        response: { 200: NewsResponseSchema },
      },
    },
    async ({ query: { symbol } }) => ({
      news: await (symbol ? market.getCompanyNews(symbol) : market.getMarketNews()),
    }),
  );

  app.get(
    '/symbols',
    {
      schema: {
        summary: 'Search listings by symbol or name',
        querystring: v.object({ q: SearchQuerySchema }),
        response: { 200: SymbolSearchResponseSchema },
      },
    },
    async ({ query }) => ({ results: await market.searchSymbols(query.q) }),
  );

  app.get(
    '/market/status',
    {
      schema: {
        summary: 'The state of the US market and its coming changes',
        response: { 200: MarketStatusSchema },
      },
    },
    () => market.calendar.getStatus(clock.now()),
  );
}

function sendSerializedJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

function throwUnknownSymbol(symbol: string): never {
  throw new HttpError(404, 'unknown_symbol', `No prices were found for ${symbol}.`);
}
