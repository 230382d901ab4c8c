import {
  FREE_ENTITLEMENT,
  TIERS,
  toInstant,
  type Entitlement,
  type Instant,
  type Store,
  type Tier,
} from '@tickpane/core';

import { applyAlertLimits } from '../alerts/ownership';
import type { ServerContext } from '../context';
import { runInTransaction, type Database, type Transaction } from '../database/pool';

/** Time for the store to report a renewal and for the phone to fetch it, before widgets lock. */
const RENEWAL_LEEWAY = '24 hours';

interface BestSubscriptionRow {
  readonly tier: Tier;
  readonly source: Store;
  readonly expiresAt: Date;
  readonly renewsAt: Date | null;
}

/**
 * Every change to subscriptions, their holders or tiers runs in here. Such changes are rare and
 * reach users and subscriptions in different orders, so one lock replaces row-lock ordering.
 */
export function runWithEntitlementLock<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('tickpane:entitlements'))");
    return operation(transaction);
  });
}

/** Gives the user the highest tier among the subscriptions that they hold. */
export async function recomputeEntitlement(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<void> {
  const { rows } = await transaction.query<BestSubscriptionRow>(
    `SELECT * FROM (
       SELECT tier, store AS source,
              CASE state WHEN 'renewing' THEN expires_at END AS "renewsAt",
              CASE state WHEN 'renewing' THEN expires_at + $3::interval
                         WHEN 'ending' THEN expires_at END AS "expiresAt"
       FROM subscriptions JOIN subscription_holders ON subscription_id = id
       WHERE user_id = $1
     ) AS held
     WHERE "expiresAt" > $2
     ORDER BY array_position($4::text[], tier) DESC, "expiresAt" DESC LIMIT 1`,
    [userId, toInstant(now), RENEWAL_LEEWAY, TIERS],
  );
  if (!rows[0]) return saveEntitlement(transaction, userId, FREE_ENTITLEMENT, null);

  const { tier, source, expiresAt, renewsAt } = rows[0];
  const entitlement = { tier, source, expiresAt: expiresAt.toISOString() };
  return saveEntitlement(transaction, userId, entitlement, renewsAt?.toISOString() ?? null);
}

export async function saveEntitlement(
  transaction: Transaction,
  userId: string,
  { tier, source, expiresAt }: Entitlement,
  renewsAt: Instant | null,
): Promise<void> {
  await transaction.query(
    `UPDATE users SET tier = $2, tier_source = $3, tier_expires_at = $4, tier_renews_at = $5
     WHERE id = $1`,
    [userId, tier, source, expiresAt, renewsAt],
  );
  await applyAlertLimits(transaction, userId, tier);
}

/** Requests already treat an expired plan as free. This applies the downgrade to stored alerts. */
export async function expirePlans({ database, clock }: ServerContext): Promise<void> {
  const { rows } = await database.query<{ id: string }>(
    "SELECT id FROM users WHERE tier <> 'free' AND tier_expires_at <= $1",
    [toInstant(clock.now())],
  );
  for (const { id } of rows) {
    await runWithEntitlementLock(database, (transaction) =>
      recomputeEntitlement(transaction, id, clock.now()),
    );
  }
}
