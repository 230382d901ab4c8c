import type { Queryable } from '../database/pool';

interface EnqueueOptions {
  /** A pending job with the same key is replaced instead of duplicated. */
  readonly jobKey?: string;
  readonly maxAttempts?: number;
  /** Lower values run first; the default is 0. */
  readonly priority?: number;
}

/** Pass a transaction as `database` to commit the job together with the rows that it refers to. */
export async function enqueueJob(
  database: Queryable,
  name: string,
  payload: object = {},
  { jobKey, maxAttempts, priority }: EnqueueOptions = {},
): Promise<void> {
  await database.query(
    'SELECT graphile_worker.add_job($1, $2::json, job_key => $3, max_attempts => $4, priority => $5)',
    [name, JSON.stringify(payload), jobKey, maxAttempts, priority],
  );
}
