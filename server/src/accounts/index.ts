import { fastifyFormbody } from '@fastify/formbody';

import type { Feature } from '../feature';
import type { App } from '../http/validation';
import { registerLegalPages } from './pages/legalPages';
import { configurePageScope } from './pages/pageScope';
import { pruneAccounts } from './pruneAccounts';
import { registerAccountRoutes } from './routes';
import { getRedirectUris } from './signIn/authorizationRequest';
import { registerCodeRoutes } from './signIn/codeRoutes';
import { registerEmailRoutes } from './signIn/emailRoutes';
import { registerTokenRoute } from './signIn/tokenRoute';

export const accountsFeature: Feature = {
  async registerRoutes(app, context) {
    await app.register(fastifyFormbody);
    registerAccountRoutes(app, context);
    registerTokenRoute(app, context);

    await app.register(async (pages: App) => {
      await configurePageScope(pages, getRedirectUris(context.settings));
      registerEmailRoutes(pages, context);
      registerCodeRoutes(pages, context);
      registerLegalPages(pages, context.settings.SUPPORT_EMAIL);
    });
  },
  jobs: [{ name: 'prune-accounts', cron: '17 * * * *', run: pruneAccounts }],
};
