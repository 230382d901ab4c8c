import { DecimalSchema, SymbolSchema } from '@tickpane/core';
import type { App } from '@tickpane/server/http/validation';
import type { MarketService } from '@tickpane/server/market/marketService';
import * as v from 'valibot';

import { buildArticle, renderArticlePage } from './news';
import type { Simulation } from './simulation';

const SymbolParamsSchema = v.object({ symbol: SymbolSchema });
const PriceSchema = v.pipe(
  v.union([v.number(), DecimalSchema]),
  v.transform(Number),
  v.minValue(0),
);
const ShareCountSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const PriceBodySchema = v.object({
  last: PriceSchema,
  prevClose: v.optional(v.nullable(PriceSchema, 0)),
  extended: v.optional(PriceSchema),
});

const SplitBodySchema = v.object({ numerator: ShareCountSchema, denominator: ShareCountSchema });

const ArticleParamsSchema = v.object({
  topic: v.string(),
  slot: v.pipe(v.string(), v.digits(), v.transform(Number)),
});

/** Each change expires the server's caches, so that the next request sees it. */
export function registerMarketControls(
  control: App,
  market: MarketService,
  simulation: Simulation,
  switches: { outage: boolean },
): void {
  async function publishChange(symbol: string): Promise<{ done: true }> {
    await market.expireCaches(symbol);
    return { done: true };
  }

  control.put(
    '/prices/:symbol',
    { schema: { params: SymbolParamsSchema, body: PriceBodySchema } },
    ({ params, body }) => {
      simulation.setPrice(params.symbol, body);
      return publishChange(params.symbol);
    },
  );
  control.delete('/prices/:symbol', { schema: { params: SymbolParamsSchema } }, ({ params }) => {
    simulation.releasePrice(params.symbol);
    return publishChange(params.symbol);
  });
  control.post(
    '/splits/:symbol',
    { schema: { params: SymbolParamsSchema, body: SplitBodySchema } },
    ({ params, body }) => {
      simulation.addSplit(params.symbol, body.numerator, body.denominator);
      return publishChange(params.symbol);
    },
  );

  control.get('/switches/market', () => switches);
  control.put(
    '/switches/market',
    { schema: { body: v.object({ outage: v.boolean() }) } },
    async ({ body }) => {
      Object.assign(switches, body);
      await market.expireCaches();
      return switches;
    },
  );

  control.get(
    '/articles/:topic/:slot',
    { schema: { params: ArticleParamsSchema } },
    ({ params }, reply) => {
      const article = buildArticle(simulation, params.topic, params.slot);
      if (!article) return reply.callNotFound();
      return reply.type('text/html; charset=utf-8').send(renderArticlePage(article));
    },
  );
}
