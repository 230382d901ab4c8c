import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '@tickpane/server/context';
import { JOBS } from '@tickpane/server/features';
import { HttpError } from '@tickpane/server/http/errors';
import { runDueJobs, SCHEDULES, startWorker, type Worker } from '@tickpane/server/jobs/worker';

import type { DevClock } from './clock';

const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 1200;

export interface JobRunner {
  /** Starts the background worker. Schedules are off while the clock is frozen. */
  startWorker(): void;
  /** Applies a change of the clock's frozen state to a running worker. */
  restartWorker(): Promise<void>;
  stopWorker(): Promise<void>;
  /** Runs the job `name` now, then every job that it queued. */
  runJob(name: string, payload?: unknown): Promise<void>;
  /** Resolves when no job is due or running. */
  drainQueue(): Promise<void>;
}

export function createJobRunner(context: ServerContext, clock: DevClock): JobRunner {
  let worker: Worker | null = null;

  async function hasRunningJob(): Promise<boolean> {
    const { rows } = await context.database.query(
      `SELECT 1 FROM graphile_worker.jobs
       WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts) LIMIT 1`,
    );
    return rows.length > 0;
  }

  const runner: JobRunner = {
    startWorker() {
      worker = startWorker(context, clock.isFrozen() ? [] : SCHEDULES);
    },
    async restartWorker() {
      if (!worker) return;
      await runner.stopWorker();
      runner.startWorker();
    },
    async stopWorker() {
      const stoppingWorker = worker;
      worker = null;
      await stoppingWorker?.stop();
    },
    async runJob(name, payload = {}) {
      const job = JOBS.find((candidate) => candidate.name === name);
      if (!job) throw new HttpError(404, 'not_found', `No job is named "${name}"`);
      await job.run(context, payload);
      await runner.drainQueue();
    },
    async drainQueue() {
      if (!worker) return runDueJobs(context);
      for (let pollCount = 0; await hasRunningJob(); pollCount++) {
        if (pollCount === MAX_POLL_COUNT) throw new Error('Timed out draining the job queue');
        await sleep(POLL_INTERVAL_MS);
      }
    },
  };
  return runner;
}
