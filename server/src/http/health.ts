import * as v from 'valibot';

import type { Database } from '../database/pool';
import { HttpError } from './errors';
import type { App } from './validation';

const HealthSchema = v.object({ status: v.literal('ok') });

/** Also the app's reachability probe, so it answers HEAD and has no rate limit. */
export function registerHealthRoute(app: App, database: Database): void {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: { summary: 'Readiness', response: { 200: HealthSchema } },
    },
    async () => {
      await database.query('SELECT 1').catch(() => {
        throw new HttpError(503, 'database_unavailable', 'The database is unreachable');
      });
      return { status: 'ok' as const };
    },
  );
}
