import { runInTransaction } from '../database/pool';
import type { ServerContext } from '../context';
import { enqueueJob } from '../jobs/queue';
import { applyTicks } from './applyTicks';
import { collectTicks } from './collectTicks';
import { DELIVER_ALERTS_JOB } from './deliveries';

/** Prices, firings and deliveries commit together, so a crash leaves the crossing for the next run. */
export async function checkAlerts(context: ServerContext): Promise<void> {
  const ticks = await collectTicks(context);
  await runInTransaction(context.database, async (transaction) => {
    await applyTicks(transaction, ticks, context.clock.now());
    // Queued even when nothing fired, because this run also retries earlier failures.
    await enqueueJob(
      transaction,
      DELIVER_ALERTS_JOB,
      {},
      { jobKey: DELIVER_ALERTS_JOB, priority: -1 },
    );
  });
}
