import type { Queryable } from '../database/pool';

interface EnqueueOptions {
  /** A pending job with the same key is replaced instead of duplicated. */
  readonly jobKey?: string;
  /** Jobs in one named queue run serially across all processes. */
  readonly queueName?: string;
  readonly delayMs?: number;
  readonly maxAttempts?: number;
  /** Lower values run first; the default is 0. */
  readonly priority?: number;
}

/** Pass a transaction as `database` to commit the job together with the rows that it refers to. */
export async function enqueueJob(
  database: Queryable,
  name: string,
  payload: object = {},
  { jobKey, queueName, delayMs = 0, maxAttempts, priority }: EnqueueOptions = {},
): Promise<void> {
  await database.query(
    `SELECT graphile_worker.add_job(
       $1, $2::json, job_key => $3, queue_name => $4, max_attempts => $5, priority => $6,
       run_at => now() + $7 * interval '1 millisecond')`,
    [name, JSON.stringify(payload), jobKey, queueName, maxAttempts, priority, delayMs],
  );
}
