import {
  FREE_ENTITLEMENT,
  toInstant,
  type Store,
  type Tier,
  type UserProfile,
} from '@tickpane/core';

import type { Queryable } from '../database/pool';
import { createUnauthorizedError } from './authentication';

interface ProfileRow {
  readonly email: string | null;
  readonly tier: Tier;
  readonly source: Store | null;
  readonly expiresAt: Date | null;
  readonly renewsAt: Date | null;
}

/** Returns the id of the account with `email`, locking its row. A null `email` creates a guest. */
export async function upsertUser(
  database: Queryable,
  email: string | null,
  now: number,
): Promise<string> {
  const { rows } = await database.query(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at RETURNING id`,
    [email, toInstant(now)],
  );
  return rows[0].id;
}

export async function getUserProfile(
  database: Queryable,
  userId: string,
  now: number,
): Promise<UserProfile> {
  const { rows } = await database.query<ProfileRow>(
    `SELECT email, get_effective_tier(users, $2) AS tier, tier_source AS source,
            tier_expires_at AS "expiresAt", tier_renews_at AS "renewsAt"
     FROM users WHERE id = $1`,
    [userId, toInstant(now)],
  );
  if (!rows[0]) throw createUnauthorizedError();

  const { email, tier, source, expiresAt, renewsAt } = rows[0];
  if (tier === 'free') return { userId, email, entitlement: FREE_ENTITLEMENT, renewsAt: null };
  return {
    userId,
    email,
    entitlement: { tier, source, expiresAt: expiresAt?.toISOString() ?? null },
    renewsAt: renewsAt?.toISOString() ?? null,
  };
}
