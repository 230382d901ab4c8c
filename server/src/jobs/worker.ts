import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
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
const RESTART_DELAY_MS = 2_000;

export const SCHEDULES: readonly CronItem[] = JOBS.flatMap(({ name, cron }) => {
  // The job key prevents occurrences from accumulating while the workers are behind.
  const options = { jobKey: name, maxAttempts: MAX_SCHEDULED_ATTEMPTS, backfillPeriod: 0 };
  return cron ? [{ task: name, match: cron, options }] : [];
});

export interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

/** Processes queued jobs and queues `schedules`, restarting after database failures. */
export function startWorker(context: ServerContext, schedules: readonly CronItem[]): Worker {
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        const runner = await startRunner(context, schedules);
        await Promise.race([runner.promise, stopRequested]);
        await runner.stop();
      } catch (error) {
        context.logger.error({ err: error }, 'The job runner failed');
        await Promise.race([sleep(RESTART_DELAY_MS), stopRequested]);
      }
    }
  }

  const stopped = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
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

function startRunner(context: ServerContext, schedules: readonly CronItem[]): Promise<Runner> {
  return run({
    ...getRunnerOptions(context),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems([...schedules]),
    // Unbatched, a connection lost while a job's result is recorded is an unhandled rejection that
    // ends the process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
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
