import type { Feature } from '../feature';
import { pruneMarketDigests, writeMarketDigest } from './marketDigest';
import { writePortfolioDigests } from './portfolioDigest';
import { registerDigestRoutes } from './routes';

// The jobs poll and the exchange calendar decides what is due, which covers daylight saving time,
// holidays, early closes and retries after an outage.
export const digestsFeature: Feature = {
  registerRoutes: registerDigestRoutes,
  jobs: [
    {
      name: 'write-market-digest',
      cron: '*/5 * * * *',
      runsAtStartup: true,
      run: writeMarketDigest,
    },
    { name: 'write-portfolio-digests', cron: '*/15 17-23 * * 1-5', run: writePortfolioDigests },
    { name: 'prune-digests', cron: '40 7 * * *', run: pruneMarketDigests },
  ],
};
