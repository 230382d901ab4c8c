import { toInstant } from '@tickpane/core';
import type { Clock } from '@tickpane/server/clock';
import { fastify, type FastifyInstance } from 'fastify';

import type { Listing } from './listings';
import { listArticles, MARKET_TOPIC } from './news';
import type { Simulation, Snapshot } from './simulation';
import {
  buildBatchQuote,
  buildChart,
  buildSingleQuote,
  buildSpark,
  toUnixSeconds,
} from './wireFormat';

type RouteParameters = Partial<Record<string, string>>;

interface GatewayOptions {
  readonly simulation: Simulation;
  readonly clock: Clock;
  readonly switches: { readonly outage: boolean };
  readonly getArticleOrigin: () => string;
  readonly onRequest: (route: string) => void;
}

/** Serves `simulation` in the wire format of the finance-query routes that the adapter calls. */
export function buildGateway(options: GatewayOptions): FastifyInstance {
  const routes = createRoutes(options);
  const gateway = fastify({ forceCloseConnections: true });

  gateway.get<{ Params: { route: string; symbol?: string }; Querystring: RouteParameters }>(
    '/v2/:route/:symbol?',
    ({ params, query }, reply) => {
      options.onRequest(params.route);
      if (options.switches.outage) {
        return reply.status(502).send({ error: 'The vendor is unreachable', status: 502 });
      }
      const body = routes[params.route]?.({ ...query, ...params });
      return body ?? reply.status(404).send({ error: 'Not found', status: 404 });
    },
  );
  return gateway;
}

function createRoutes({
  simulation,
  clock,
  getArticleOrigin,
}: GatewayOptions): Record<string, (parameters: RouteParameters) => object | null> {
  function defineBatchRoute(key: string, limit: number, buildRow: (snapshot: Snapshot) => object) {
    return ({ symbols = '' }: RouteParameters): object => {
      const symbolList = symbols.split(',');
      const isOverLimit = symbolList.length > limit;
      const message = isOverLimit ? 'Bad request' : 'Symbol not found in response';
      const snapshots = isOverLimit
        ? []
        : symbolList.map((symbol) => simulation.getSnapshot(symbol));
      return {
        [key]: snapshots.flatMap((snapshot) => (snapshot ? buildRow(snapshot) : [])),
        errors: symbolList.flatMap((symbol, index) =>
          snapshots[index] ? [] : { symbol, message },
        ),
      };
    };
  }

  return {
    quotes: defineBatchRoute('quotes', 100, buildBatchQuote),
    spark: defineBatchRoute('sparks', 20, buildSpark),
    splits: defineBatchRoute('splits', 100, ({ listing, splits }) => ({
      symbol: listing.symbol,
      splits,
    })),
    quote({ symbol = '' }) {
      const snapshot = simulation.getSnapshot(symbol);
      return snapshot && buildSingleQuote(snapshot);
    },
    chart({ symbol = '', range = '1mo', interval = '1d' }) {
      const snapshot = simulation.getSnapshot(symbol);
      return snapshot && buildChart(snapshot, range, interval);
    },
    lookup: ({ q = '', count = '25' }) => ({
      quotes: searchListings(simulation.listListings(), q.toUpperCase())
        .slice(0, Number(count))
        .map(({ symbol, name, exchangeCode, quoteType }) => ({
          symbol,
          shortName: name,
          exchange: exchangeCode,
          exchDisp: null,
          quoteType: quoteType.toLowerCase(),
        })),
    }),
    search: ({ q = '' }) => ({
      quotes: [],
      news: listArticles(simulation, q, clock.now()).map((article) => ({
        uuid: article.path,
        title: article.title,
        publisher: article.publisher,
        link: getArticleOrigin() + article.path,
        providerPublishTime: toUnixSeconds(article.publishedAt),
        relatedTickers: [q],
      })),
    }),
    feeds: () =>
      listArticles(simulation, MARKET_TOPIC, clock.now()).map((article) => ({
        title: article.title,
        url: getArticleOrigin() + article.path,
        published: toInstant(article.publishedAt),
        summary: null,
        source: article.publisher,
      })),
  };
}

/** The exact symbol, then symbols that start with `query`, then names with a word that does. */
function searchListings(listings: readonly Listing[], query: string): Listing[] {
  const matches = [
    ...listings.filter(({ symbol }) => symbol === query),
    ...listings.filter(({ symbol }) => symbol.startsWith(query) || symbol.startsWith(`^${query}`)),
    ...listings.filter(({ name }) => ` ${name.toUpperCase()}`.includes(` ${query}`)),
  ];
  return [...new Set(matches)];
}
