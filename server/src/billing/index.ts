import type { Feature } from '../feature';
import { expirePlans } from './entitlements';
import { pollGoogleSubscriptions } from './pollGoogleSubscriptions';
import { registerBillingRoutes } from './routes';
import { pruneSubscriptions } from './subscriptions';

export const billingFeature: Feature = {
  registerRoutes: registerBillingRoutes,
  jobs: [
    { name: 'expire-plans', cron: '* * * * *', run: expirePlans },
    { name: 'poll-google-subscriptions', cron: '*/5 * * * *', run: pollGoogleSubscriptions },
    { name: 'prune-subscriptions', cron: '23 7 * * *', run: pruneSubscriptions },
  ],
};
