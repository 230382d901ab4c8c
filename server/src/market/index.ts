import type { Feature } from '../feature';
import { pruneCacheRows } from './cache/table';
import { registerMarketRoutes } from './routes';

export const marketFeature: Feature = {
  registerRoutes: registerMarketRoutes,
  jobs: [
    {
      name: 'prune-market-cache',
      cron: '17 * * * *',
      run: ({ database, clock }) => pruneCacheRows(database, clock.now()),
    },
  ],
};
