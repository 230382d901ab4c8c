import { hasFeature, TIERS, toInstant, type PortfolioDigest } from '@tickpane/core';

import type { Queryable } from '../database/pool';

const DIGEST_TIERS = TIERS.filter((tier) => hasFeature(tier, 'portfolioDigest'));

const INSERT_ROW_SQL = `
  INSERT INTO portfolio_digests (user_id)
  SELECT user_id FROM brokerage_users WHERE user_id = $1 FOR KEY SHARE`;

export async function findPortfolioDigest(
  database: Queryable,
  userId: string,
): Promise<PortfolioDigest | null> {
  const { rows } = await database.query<{ content: PortfolioDigest | null }>(
    'SELECT content FROM portfolio_digests WHERE user_id = $1',
    [userId],
  );
  return rows[0]?.content ?? null;
}

/** Returns the id that `savePortfolioDigest` requires, or null for a user with no brokerage. */
export async function reservePortfolioDigest(
  database: Queryable,
  userId: string,
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    `${INSERT_ROW_SQL} ON CONFLICT (user_id) DO UPDATE SET id = portfolio_digests.id RETURNING id`,
    [userId],
  );
  return rows[0]?.id ?? null;
}

/** Does nothing when the reservation for `digest.id` was canceled. */
export async function savePortfolioDigest(
  database: Queryable,
  digest: PortfolioDigest,
): Promise<void> {
  await database.query(
    'UPDATE portfolio_digests SET generated_at = $3, content = $4 WHERE user_id = $1 AND id = $2',
    [digest.userId, digest.id, digest.generatedAt, digest],
  );
}

/**
 * Erases the digest and cancels any reservation. This is an upsert so that a concurrent
 * reservation waits for the caller's transaction even when no row exists yet.
 */
export async function deletePortfolioDigest(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `${INSERT_ROW_SQL}
     ON CONFLICT (user_id) DO UPDATE SET id = EXCLUDED.id, generated_at = NULL, content = NULL`,
    [userId],
  );
}

/** Entitled users with a synced account and no digest written at or after `since`. */
export async function listUsersWithoutDigest(
  database: Queryable,
  since: number,
  now: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT users.id FROM users LEFT JOIN portfolio_digests digests ON digests.user_id = users.id
     WHERE get_effective_tier(users, $1) = ANY($2) AND coalesce(digests.generated_at < $3, true)
       AND EXISTS (SELECT FROM portfolio_accounts WHERE user_id = users.id)`,
    [toInstant(now), DIGEST_TIERS, toInstant(since)],
  );
  return rows.map(({ id }) => id);
}
