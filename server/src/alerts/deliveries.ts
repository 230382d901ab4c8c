import {
  buildAlertNotification,
  NOTIFICATION_TTL_MS,
  toInstant,
  type AlertClaim,
  type AlertClaimResponse,
  type PushToken,
} from '@tickpane/core';

import type { ServerContext } from '../context';
import type { Database } from '../database/pool';
import { convertEventRow, type EventRow } from './eventStore';
import { MAX_PUSH_BATCH_SIZE, type PushMessage, type PushResult } from './pushSender';

export const DELIVER_ALERTS_JOB = 'deliver-alerts';

const MAX_REJECTION_COUNT = 10;

/**
 * Attempts each pending delivery once; the next run retries the ones that certainly failed. A push
 * that may have been sent is neither sent again nor claimable, so that no device shows it twice.
 */
export async function deliverAlerts(context: ServerContext): Promise<void> {
  const { database, pushSender, clock, logger } = context;
  if (!pushSender) return;

  let messages = await reserveDeliveries(database, '0', clock.now());
  for (let last = messages.at(-1); last; last = messages.at(-1)) {
    const results = await pushSender.sendMessages(messages, clock.now());
    await recordResults(database, results);

    const failures = results.filter(({ outcome }) => outcome !== 'sent');
    if (failures.length > 0) {
      const reasons = [...new Set(failures.map(({ reason }) => reason))];
      logger.warn({ failureCount: failures.length, reasons }, 'Push delivery failed');
    }
    if (failures.some(({ outcome }) => outcome === 'unavailable' || outcome === 'unknown')) return;
    messages = await reserveDeliveries(database, last.deliveryId, clock.now());
  }
}

/**
 * Cancels the unsent pushes of `claim.eventIds` to one device, which then shows those events
 * itself. Repeating a claim gives the same answer.
 */
export async function claimDeliveries(
  database: Database,
  userId: string,
  claim: AlertClaim,
): Promise<AlertClaimResponse> {
  await database.query(
    `DELETE FROM alert_deliveries USING alert_events
     WHERE alert_events.id = event_id AND user_id = $1 AND event_key = ANY($2) AND token = $3
       AND state = 'pending'`,
    [userId, claim.eventIds, claim.token],
  );
  const { rows } = await database.query<{ event_key: string; state: string | null }>(
    `SELECT event_key, state
     FROM alert_events LEFT JOIN alert_deliveries ON event_id = alert_events.id AND token = $3
     WHERE user_id = $1 AND event_key = ANY($2)`,
    [userId, claim.eventIds, claim.token],
  );
  const getIdsInState = (state: string | null): string[] =>
    rows.filter((row) => row.state === state).map((row) => row.event_key);
  return { pushedIds: getIdsInState('sent'), claimedIds: getIdsInState(null) };
}

/** Commits the `sending` state before the request, so that a crash cannot cause a second push. */
async function reserveDeliveries(
  database: Database,
  afterDeliveryId: string,
  now: number,
): Promise<PushMessage[]> {
  const { rows } = await database.query<EventRow & PushToken & { delivery_id: string }>(
    `WITH batch AS (
       SELECT delivery.id AS delivery_id, delivery.token, push_tokens.platform, event.*
       FROM alert_deliveries delivery
       JOIN alert_events event ON event.id = delivery.event_id
       JOIN push_tokens USING (token, user_id)
       WHERE state = 'pending' AND delivery.id > $1 AND rejection_count < $2 AND triggered_at > $3
       ORDER BY delivery.id LIMIT $4
       FOR UPDATE OF delivery SKIP LOCKED
     ), reserved AS (
       UPDATE alert_deliveries SET state = 'sending'
       WHERE id IN (SELECT delivery_id FROM batch)
     )
     SELECT * FROM batch ORDER BY delivery_id`,
    [
      afterDeliveryId,
      MAX_REJECTION_COUNT,
      toInstant(now - NOTIFICATION_TTL_MS),
      MAX_PUSH_BATCH_SIZE,
    ],
  );
  return rows.map((row) => ({
    ...buildAlertNotification(convertEventRow(row)),
    deliveryId: row.delivery_id,
    platform: row.platform,
    token: row.token,
    expiresAt: row.triggered_at.getTime() + NOTIFICATION_TTL_MS,
  }));
}

async function recordResults(database: Database, results: readonly PushResult[]): Promise<void> {
  await database.query(
    `WITH recorded AS (
       UPDATE alert_deliveries
       SET state = CASE outcome WHEN 'sent' THEN 'sent' ELSE 'pending' END,
           rejection_count = rejection_count + (outcome IN ('rejected', 'deadToken'))::integer
       FROM unnest($1::bigint[], $2::text[]) AS result (id, outcome)
       WHERE alert_deliveries.id = result.id AND outcome <> 'unknown'
       RETURNING token, outcome
     )
     DELETE FROM push_tokens WHERE token IN (SELECT token FROM recorded WHERE outcome = 'deadToken')`,
    [results.map(({ deliveryId }) => deliveryId), results.map(({ outcome }) => outcome)],
  );
}
