import { DAY_MS, NOTIFICATION_TTL_MS, toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { acquireExclusiveAlertLock } from './locks';

const EVENT_RETENTION_MS = 90 * DAY_MS;

/** Outlasts the period in which a device, even one with a slow clock, can claim an event. */
const DELIVERY_RETENTION_MS = NOTIFICATION_TTL_MS + DAY_MS;

export async function pruneAlerts({ database, clock }: ServerContext): Promise<void> {
  await database.query('DELETE FROM alert_events WHERE triggered_at < $1', [
    toInstant(clock.now() - EVENT_RETENTION_MS),
  ]);
  await database.query(
    `DELETE FROM alert_deliveries USING alert_events
     WHERE alert_events.id = event_id AND triggered_at < $1`,
    [toInstant(clock.now() - DELIVERY_RETENTION_MS)],
  );
  await runInTransaction(database, async (transaction) => {
    await acquireExclusiveAlertLock(transaction);
    await transaction.query(
      'DELETE FROM alert_symbols WHERE symbol NOT IN (SELECT DISTINCT symbol FROM alerts)',
    );
  });
}
