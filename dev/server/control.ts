import { fastifyCors } from '@fastify/cors';
import { InstantSchema, toInstant } from '@tickpane/core';
import { JOBS } from '@tickpane/server/features';
import { handleError } from '@tickpane/server/http/errors';
import {
  compileValidator,
  type App,
  type ValibotTypeProvider,
} from '@tickpane/server/http/validation';
import { fastify } from 'fastify';
import * as v from 'valibot';

import type { DevClock } from './clock';
import type { JobRunner } from './jobRunner';

/** The control server with its clock and job routes. Each stand-in adds its own routes. */
export async function buildControlServer(
  clock: DevClock,
  jobs: JobRunner,
  appOrigins: string[],
): Promise<App> {
  const control = fastify({
    logger: { level: 'error' },
    forceCloseConnections: true,
  }).withTypeProvider<ValibotTypeProvider>();
  control.setValidatorCompiler(compileValidator);
  control.setErrorHandler(handleError);
  await control.register(fastifyCors, {
    origin: appOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });

  const describeClock = () => ({ now: toInstant(clock.now()), isFrozen: clock.isFrozen() });

  control.get('/clock', describeClock);
  control.put(
    '/clock',
    { schema: { body: v.object({ now: InstantSchema }) } },
    async ({ body }) => {
      const wasFrozen = clock.isFrozen();
      clock.freezeAt(body.now);
      if (!wasFrozen) await jobs.restartWorker();
      return describeClock();
    },
  );
  control.delete('/clock', async () => {
    clock.unfreeze();
    await jobs.restartWorker();
    return describeClock();
  });
  control.get('/jobs', () => JOBS.filter((job) => job.cron).map((job) => job.name));
  control.post(
    '/jobs/:name',
    { schema: { params: v.object({ name: v.string() }) } },
    async ({ params, body }) => {
      await jobs.runJob(params.name, body ?? {});
      return { done: true };
    },
  );
  return control;
}
