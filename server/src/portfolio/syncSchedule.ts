import { hasFeature, TIERS, toInstant } from '@tickpane/core';
import { DateTime } from 'luxon';

import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { NEW_YORK_TIME_ZONE } from '../market/calendar';
import { queueSync } from './connectionStore';

export const PORTFOLIO_TIERS = TIERS.filter((tier) => hasFeature(tier, 'portfolio'));

/** Hours in New York, at half past. SnapTrade allows four background syncs a day. */
const SYNC_HOURS = [9, 13, 16, 21];

/** A sync of three accounts makes eleven requests. The rest of the limit is left for linking. */
const REQUEST_BUDGET_PER_SYNC = 12;

export function getNextSyncTime(now: number): number {
  const today = DateTime.fromMillis(now, { zone: NEW_YORK_TIME_ZONE }).startOf('day');
  const times = [today, today.plus({ days: 1 })].flatMap((day) =>
    SYNC_HOURS.map((hour) => day.set({ hour, minute: 30 }).toMillis()),
  );
  return Math.min(...times.filter((time) => time > now));
}

/** Queues as many due syncs as fit in one minute of the rate limit, the longest overdue first. */
export async function queueDueSyncs(context: ServerContext): Promise<void> {
  if (!context.brokerage) return;
  const now = context.clock.now();
  const limit = Math.ceil(context.settings.SNAPTRADE_REQUESTS_PER_MINUTE / REQUEST_BUDGET_PER_SYNC);

  await runInTransaction(context.database, async (transaction) => {
    const { rows } = await transaction.query<{ id: string }>(
      `SELECT connections.id FROM brokerage_connections connections
       JOIN users ON users.id = connections.user_id
       WHERE next_sync_at <= $1 AND state <> 'disconnected'
         AND get_effective_tier(users, $1) = ANY($2)
       ORDER BY next_sync_at LIMIT $3 FOR NO KEY UPDATE OF connections SKIP LOCKED`,
      [toInstant(now), PORTFOLIO_TIERS, limit],
    );
    for (const { id } of rows) await queueSync(transaction, id, now);
  });
}
