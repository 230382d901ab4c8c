import type { Feature } from '../feature';
import { registerAlertRoutes } from './alertRoutes';
import { checkAlerts } from './checkAlerts';
import { DELIVER_ALERTS_JOB, deliverAlerts } from './deliveries';
import { registerNotificationRoutes } from './notificationRoutes';
import { pruneAlerts } from './pruning';

export const alertsFeature: Feature = {
  registerRoutes(app, context) {
    registerAlertRoutes(app, context);
    registerNotificationRoutes(app, context);
  },
  jobs: [
    { name: 'check-alerts', cron: '* * * * *', run: checkAlerts },
    { name: DELIVER_ALERTS_JOB, run: deliverAlerts },
    { name: 'prune-alerts', cron: '17 * * * *', run: pruneAlerts },
  ],
};
