import { moveAlerts } from '../../alerts/ownership';
import { movePushToken } from '../../alerts/pushTokens';
import { recomputeEntitlement } from '../../billing/entitlements';
import { moveSubscriptions } from '../../billing/holders';
import type { Transaction } from '../../database/pool';
import { findSessionUser, type SessionUser } from '../authentication';

/** Moves a guest's alerts, push token and purchases to an account, then deletes the guest. */
export async function mergeGuest(
  transaction: Transaction,
  guestToken: string,
  account: Pick<SessionUser, 'id' | 'sessionId'>,
  now: number,
): Promise<void> {
  const guest = await findSessionUser(transaction, guestToken, now);
  if (!guest || guest.email !== null) return;

  // Without the lock, an alert that is created during the move would be deleted with the guest.
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [guest.id]);
  await moveAlerts(transaction, guest.id, account.id);
  await movePushToken(transaction, guest.id, account);
  await moveSubscriptions(transaction, guest.id, account.id);
  await transaction.query('DELETE FROM users WHERE id = $1', [guest.id]);
  await recomputeEntitlement(transaction, account.id, now);
}
