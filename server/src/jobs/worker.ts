import {
  parseCronItems,
  run,
  runOnce,
  type CronItem,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';

import type { ServerContext } from '../context';
import { JOBS } from '../features';
import { enqueueJob } from './queue';
import { createWorkerLogger } from './workerLogger';

const CONCURRENCY = 4;
const MAX_SCHEDULED_ATTEMPTS = 3;

export const SCHEDULES: readonly CronItem[] = JOBS.flatMap(({ name, cron }) => {
  // The job key prevents occurrences from accumulating while the workers are behind.
  const options = { jobKey: name, maxAttempts: MAX_SCHEDULED_ATTEMPTS, backfillPeriod: 0 };
  return cron ? [{ task: name, match: cron, options }] : [];
});

/** Processes queued jobs and queues `schedules` until the returned runner is stopped. */
export function startWorker(
  context: ServerContext,
  schedules: readonly CronItem[],
): Promise<Runner> {
  return run({
    ...getRunnerOptions(context),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems([...schedules]),
  });
}

export async function enqueueStartupJobs({ database }: ServerContext): Promise<void> {
  for (const { name } of JOBS.filter((job) => job.runsAtStartup)) {
    await enqueueJob(database, name, {}, { jobKey: name });
  }
}

/** Processes jobs until none is due. */
export function runDueJobs(context: ServerContext): Promise<void> {
  return runOnce(getRunnerOptions(context));
}

function getRunnerOptions(context: ServerContext): RunnerOptions {
  const tasks = JOBS.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]);
  return {
    pgPool: context.database,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
  };
}
