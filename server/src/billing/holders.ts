import { toInstant } from '@tickpane/core';

import { createUnauthorizedError, type SessionUser } from '../accounts/authentication';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/pool';
import { HttpError } from '../http/errors';
import { recomputeEntitlement, runWithEntitlementLock } from './entitlements';
import type { StoreSubscription } from './storeVerifiers';

/** Each of the buyer's devices is a separate guest. The cap makes a published receipt useless. */
const MAX_GUESTS_PER_SUBSCRIPTION = 5;

/** Gives `user` the tier of a recorded subscription. Its stored state decides, not the receipt. */
export function claimSubscription(
  { database, clock }: ServerContext,
  user: SessionUser,
  { store, externalId }: StoreSubscription,
): Promise<void> {
  return runWithEntitlementLock(database, async (transaction) => {
    const now = clock.now();
    const { rows } = await transaction.query<{ id: string; accountId: string | null }>(
      `SELECT id, user_id AS "accountId"
       FROM subscriptions LEFT JOIN subscription_holders ON subscription_id = id AND is_account
       WHERE store = $1 AND external_id = $2 AND state IN ('renewing', 'ending')
         AND expires_at > $3`,
      [store, externalId, toInstant(now)],
    );
    const [subscription] = rows;
    if (!subscription) {
      throw new HttpError(422, 'receipt_inactive', 'This subscription is no longer active.');
    }
    if (user.email !== null && subscription.accountId && subscription.accountId !== user.id) {
      throw new HttpError(
        409,
        'receipt_in_use',
        'This subscription belongs to another Tickpane account. Sign in to that account to use it.',
      );
    }
    await addHolder(transaction, subscription.id, user, now);
    if (user.email === null) await evictOldestGuests(transaction, subscription.id, user.id, now);
  });
}

async function addHolder(
  transaction: Transaction,
  subscriptionId: string,
  user: SessionUser,
  now: number,
): Promise<void> {
  const { rowCount } = await transaction.query(
    `INSERT INTO subscription_holders (subscription_id, user_id, is_account, presented_at)
     SELECT $1, id, email IS NOT NULL, $3 FROM users WHERE id = $2
     ON CONFLICT (subscription_id, user_id) DO UPDATE SET presented_at = $3`,
    [subscriptionId, user.id, toInstant(now)],
  );
  // The user was merged or deleted while the store verified the receipt.
  if (rowCount === 0) throw createUnauthorizedError();
  await recomputeEntitlement(transaction, user.id, now);
}

async function evictOldestGuests(
  transaction: Transaction,
  subscriptionId: string,
  newestGuestId: string,
  now: number,
): Promise<void> {
  const { rows } = await transaction.query<{ userId: string }>(
    `DELETE FROM subscription_holders WHERE subscription_id = $1 AND user_id IN (
       SELECT user_id FROM subscription_holders
       WHERE subscription_id = $1 AND NOT is_account AND user_id <> $2
       ORDER BY presented_at DESC OFFSET $3
     ) RETURNING user_id AS "userId"`,
    [subscriptionId, newestGuestId, MAX_GUESTS_PER_SUBSCRIPTION - 1],
  );
  for (const { userId } of rows) await recomputeEntitlement(transaction, userId, now);
}

/** Gives the account each subscription of the guest that no account holds. */
export async function moveSubscriptions(
  transaction: Transaction,
  guestId: string,
  accountId: string,
): Promise<void> {
  await transaction.query(
    `INSERT INTO subscription_holders (subscription_id, user_id, is_account, presented_at)
     SELECT subscription_id, $2, true, presented_at FROM subscription_holders WHERE user_id = $1
     ON CONFLICT DO NOTHING`,
    [guestId, accountId],
  );
}
