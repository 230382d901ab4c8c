import type { Entitlement, Instant } from '@tickpane/core';

import type { Transaction } from '../database/pool';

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
}
