import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@tickpane/core';

import type { ServerContext } from '../context';
import { BrokerageError, type Brokerage } from './brokerage';

/** Unused capacity accumulates for this long. */
const BURST_WINDOW_MS = 10 * SECOND_MS;

/** A caller is refused instead of holding a worker or a request for longer than this. */
const MAX_WAIT_MS = 5 * SECOND_MS;

/** Makes one request within the rate limit that all server processes share. */
export async function callBrokerage<Result>(
  context: ServerContext,
  sendRequest: (brokerage: Brokerage) => Promise<Result>,
): Promise<Result> {
  if (!context.brokerage) throw new BrokerageError('SnapTrade is not configured');
  await waitForRequestSlot(context);
  try {
    return await sendRequest(context.brokerage);
  } catch (error) {
    if (error instanceof BrokerageError && error.retryAfterMs !== null) {
      await context.database.query(
        "UPDATE brokerage_rate_limit SET next_request_at = now() + $1 * interval '1 ms'",
        [error.retryAfterMs],
      );
    }
    throw error;
  }
}

/** A token bucket on the database's clock, which is the only clock that the processes share. */
async function waitForRequestSlot({ database, settings }: ServerContext): Promise<void> {
  const spacingMs = (MINUTE_MS + BURST_WINDOW_MS) / settings.SNAPTRADE_REQUESTS_PER_MINUTE;
  const { rows } = await database.query<{ waitMs: number }>(
    `UPDATE brokerage_rate_limit
     SET next_request_at =
       greatest(next_request_at, now() - $1 * interval '1 ms') + $2 * interval '1 ms'
     WHERE next_request_at <= now() + $3 * interval '1 ms'
     RETURNING extract(epoch FROM next_request_at - now())::float * 1000 AS "waitMs"`,
    [BURST_WINDOW_MS, spacingMs, MAX_WAIT_MS - spacingMs],
  );
  if (!rows[0]) throw new BrokerageError('The SnapTrade request limit is reached', null, MINUTE_MS);
  if (rows[0].waitMs > 0) await sleep(rows[0].waitMs);
}
