import { enqueueJob } from '@tickpane/server/jobs/queue';
import { expect, it } from 'vitest';

import { setUpSharedStack } from '../support/testStack';

const POLL_OPTIONS = { timeout: 60_000 };

const CUT_FIRST_COMPLETION_SQL = `
  CREATE SEQUENCE completion_count;
  CREATE FUNCTION cut_first_completion() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    IF nextval('completion_count') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
    RETURN OLD;
  END $$;
  CREATE TRIGGER cut_first_completion BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW EXECUTE FUNCTION cut_first_completion()`;

const stack = setUpSharedStack();

it("runs later jobs after losing the connection that records a job's result", async () => {
  const { database } = stack.context;
  await database.query(CUT_FIRST_COMPLETION_SQL);
  stack.jobs.startWorker();
  await enqueueJob(database, 'prune-alerts');
  await expect.poll(() => stack.logLines.join(''), POLL_OPTIONS).toContain('The job runner failed');

  await enqueueJob(database, 'prune-alerts', {}, { jobKey: 'later' });

  const findLaterJob = () => database.query("SELECT FROM graphile_worker.jobs WHERE key = 'later'");
  await expect.poll(async () => (await findLaterJob()).rowCount, POLL_OPTIONS).toBe(0);
});
