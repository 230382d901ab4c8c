import { CurrencySchema, NewsResponseSchema, PortfolioSchema } from '@tickpane/core';
import * as v from 'valibot';

import { requireFeature, SESSION_SECURITY } from '../accounts/authentication';
import type { ServerContext } from '../context';
import type { App } from '../http/validation';
import { loadPortfolio } from './loadPortfolio';
import { loadPortfolioNews } from './portfolioNews';
import { setGroupExcluded, setPortfolioCurrency } from './preferences';

const PORTFOLIO_REPLY = { security: SESSION_SECURITY, response: { 200: PortfolioSchema } };

export function registerPortfolioRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.get(
    '/portfolio',
    { schema: { ...PORTFOLIO_REPLY, summary: 'Get the portfolio at current prices' } },
    async (request) => {
      const user = await requireFeature(context, request, 'portfolio');
      return loadPortfolio(context, user.id);
    },
  );

  app.get(
    '/portfolio/news',
    {
      schema: {
        summary: 'List news about the largest holdings',
        security: SESSION_SECURITY,
        response: { 200: NewsResponseSchema },
      },
    },
    async (request) => {
      const user = await requireFeature(context, request, 'portfolio');
      return { news: await loadPortfolioNews(context, user.id) };
    },
  );

  app.put(
    '/portfolio/groups/:id',
    {
      schema: {
        ...PORTFOLIO_REPLY,
        summary: 'Exclude or include a box',
        params: v.object({ id: v.string() }),
        body: v.object({ excluded: v.boolean() }),
      },
    },
    async (request) => {
      const user = await requireFeature(context, request, 'portfolio');
      await setGroupExcluded(database, user.id, request.params.id, request.body.excluded);
      return loadPortfolio(context, user.id);
    },
  );

  app.put(
    '/portfolio/currency',
    {
      schema: {
        ...PORTFOLIO_REPLY,
        summary: "Show totals in one of the accounts' currencies",
        body: v.object({ currency: CurrencySchema }),
      },
    },
    async (request) => {
      const user = await requireFeature(context, request, 'portfolio');
      await setPortfolioCurrency(database, user.id, request.body.currency);
      return loadPortfolio(context, user.id);
    },
  );
}
