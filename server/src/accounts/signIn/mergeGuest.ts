import { moveAlerts } from '../../alerts/ownership';
import { recomputeEntitlement } from '../../billing/entitlements';
import { moveSubscriptions } from '../../billing/holders';
import type { Transaction } from '../../database/pool';
import { findSessionUser } from '../authentication';

/** Moves a guest's alerts and purchases to an account, then deletes the guest. */
export async function mergeGuest(
  transaction: Transaction,
  guestToken: string,
  accountId: string,
  now: number,
): Promise<void> {
  const guest = await findSessionUser(transaction, guestToken, now);
  if (!guest || guest.email !== null) return;

  // Without the lock, an alert that is created during the move would be deleted with the guest.
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [guest.id]);
  await moveAlerts(transaction, guest.id, accountId);
  await moveSubscriptions(transaction, guest.id, accountId);
  await transaction.query('DELETE FROM users WHERE id = $1', [guest.id]);
  await recomputeEntitlement(transaction, accountId, now);
}
