import { toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/pool';
import { recomputeEntitlement, runWithEntitlementLock } from './entitlements';
import { isSubscriptionActive, type StoreSubscription } from './storeVerifiers';

/** Saves a store's report and updates the holders' tiers. A repeated or outdated one is harmless. */
export function recordSubscription(
  { database, clock }: ServerContext,
  subscription: StoreSubscription,
): Promise<void> {
  return runWithEntitlementLock(database, async (transaction) => {
    const now = clock.now();
    await upsertSubscription(transaction, subscription, now);

    const externalId = subscription.replacedExternalId;
    if (externalId && isSubscriptionActive(subscription, now)) {
      await upsertSubscription(
        transaction,
        { ...subscription, externalId, state: 'replaced' },
        now,
      );
    }
  });
}

async function upsertSubscription(
  transaction: Transaction,
  { store, externalId, tier, state, expiresAt, purchasedAt, observedAt }: StoreSubscription,
  now: number,
): Promise<void> {
  const { rows: holders } = await transaction.query<{ userId: string }>(
    `WITH changed AS (
       INSERT INTO subscriptions AS saved
         (store, external_id, tier, state, expires_at, purchased_at, observed_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (store, external_id) DO UPDATE
       SET tier = $3, state = $4, expires_at = $5, purchased_at = $6, observed_at = $7
       WHERE saved.state <> 'replaced' AND (saved.purchased_at, saved.observed_at) <= ($6, $7)
       RETURNING id
     )
     SELECT user_id AS "userId" FROM subscription_holders JOIN changed ON id = subscription_id`,
    [store, externalId, tier, state, ...[expiresAt, purchasedAt, observedAt].map(toInstant)],
  );
  for (const { userId } of holders) await recomputeEntitlement(transaction, userId, now);
}

/** Both stores stop retrying a failed payment within 60 days of the expiry. */
export async function pruneSubscriptions({ database, clock }: ServerContext): Promise<void> {
  await database.query(
    "DELETE FROM subscriptions WHERE expires_at < $1::timestamptz - interval '60 days'",
    [toInstant(clock.now())],
  );
}
