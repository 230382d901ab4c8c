import type { Queryable } from '../database/pool';
import { queueRevocation } from './revocationQueue';

/** Deletes the user's connections, holdings, history and digests, and queues the revocation. */
export async function deletePortfolioData(transaction: Queryable, userId: string): Promise<void> {
  // Every other portfolio table cascades from this one.
  const { rows } = await transaction.query<{ externalUserId: string }>(
    'DELETE FROM brokerage_users WHERE user_id = $1 RETURNING external_user_id AS "externalUserId"',
    [userId],
  );
  if (rows[0]) await queueRevocation(transaction, rows[0].externalUserId, null);
}
