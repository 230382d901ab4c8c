import { randomBytes } from 'node:crypto';
import { FREE_ENTITLEMENT, type Instant, type Tier } from '@tickpane/core';
import { createSession } from '@tickpane/server/accounts/authentication';
import { upsertUser } from '@tickpane/server/accounts/users';
import { saveEntitlement } from '@tickpane/server/billing/entitlements';
import type { ServerContext } from '@tickpane/server/context';
import { runInTransaction } from '@tickpane/server/database/pool';

export interface TestUser {
  readonly userId: string;
  readonly email: string | null;
  readonly token: string;
}

export function generateTestEmail(tier: Tier): string {
  return `${tier}-${randomBytes(3).toString('hex')}@example.com`;
}

/** A null `email` creates a guest. */
export async function createTestUser(
  context: ServerContext,
  tier: Tier,
  email: string | null,
): Promise<TestUser> {
  const { database, clock } = context;
  const userId = await upsertUser(database, email, clock.now());
  const { token } = await createSession(database, userId, clock.now());
  if (tier !== 'free') await setTestUserTier(context, userId, tier);
  return { userId, email, token };
}

/** Sets a tier that no purchase backs. It does not expire unless `expiresAt` is given. */
export function setTestUserTier(
  context: ServerContext,
  userId: string,
  tier: Tier,
  expiresAt: Instant | null = null,
): Promise<void> {
  const entitlement = tier === 'free' ? FREE_ENTITLEMENT : { tier, expiresAt, source: null };
  return runInTransaction(context.database, (transaction) =>
    saveEntitlement(transaction, userId, entitlement, null),
  );
}
