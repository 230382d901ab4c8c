import * as v from 'valibot';

import type { Feature } from '../feature';
import { registerBrokerageRoutes } from './brokerageRoutes';
import { SYNC_JOB } from './connectionStore';
import { checkPendingLinks } from './linking';
import { registerPortfolioRoutes } from './portfolioRoutes';
import { sendDueRevocations } from './revocation';
import { REVOCATION_JOB } from './revocationQueue';
import { syncConnection } from './syncConnection';
import { queueDueSyncs } from './syncSchedule';

const SyncPayloadSchema = v.object({ connectionId: v.string() });

export const portfolioFeature: Feature = {
  registerRoutes(app, context) {
    registerPortfolioRoutes(app, context);
    registerBrokerageRoutes(app, context);
  },
  jobs: [
    { name: 'queue-brokerage-syncs', cron: '* * * * *', run: queueDueSyncs },
    {
      name: SYNC_JOB,
      run: (context, payload) =>
        syncConnection(context, v.parse(SyncPayloadSchema, payload).connectionId),
    },
    { name: 'check-brokerage-links', cron: '*/2 * * * *', run: checkPendingLinks },
    { name: REVOCATION_JOB, cron: '* * * * *', run: sendDueRevocations },
  ],
};
