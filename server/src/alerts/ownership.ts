import { getUnlockedAlertIds, type Tier } from '@tickpane/core';

import type { Transaction } from '../database/pool';
import { listAlerts } from './alertStore';
import { acquireSharedAlertLock } from './locks';

/**
 * Locks the alerts that `tier` does not cover and unlocks the rest. The caller holds the lock on
 * the user's row. A crossing that happened while an alert was locked does not fire afterwards.
 */
export async function applyAlertLimits(
  transaction: Transaction,
  userId: string,
  tier: Tier,
): Promise<void> {
  await acquireSharedAlertLock(transaction);
  const unlockedIds = getUnlockedAlertIds(await listAlerts(transaction, userId), tier);
  await transaction.query(
    `UPDATE alerts
     SET is_locked = NOT is_locked,
         is_armed = is_alert_armed(type, comparator, threshold, alert_symbols.last_price)
     FROM alert_symbols
     WHERE alert_symbols.symbol = alerts.symbol
       AND user_id = $1 AND is_locked = (client_id = ANY($2::uuid[]))`,
    [userId, unlockedIds],
  );
}

/**
 * Gives a guest's alerts and history to an account. Both hold the same alert after a sign-out; the
 * guest's copy is the one that the device shows, so it replaces the account's.
 */
export async function moveAlerts(
  transaction: Transaction,
  guestId: string,
  accountId: string,
): Promise<void> {
  await acquireSharedAlertLock(transaction);
  const statements = [
    `UPDATE alerts SET creation_order = original.creation_order FROM alerts original
     WHERE alerts.user_id = $1 AND original.user_id = $2 AND original.client_id = alerts.client_id`,
    `DELETE FROM alerts
     WHERE user_id = $2 AND client_id IN (SELECT client_id FROM alerts WHERE user_id = $1)`,
    'UPDATE alerts SET user_id = $2 WHERE user_id = $1',
    `UPDATE alert_events SET user_id = $2
     WHERE user_id = $1 AND event_key NOT IN (SELECT event_key FROM alert_events WHERE user_id = $2)`,
  ];
  for (const statement of statements) await transaction.query(statement, [guestId, accountId]);
}
