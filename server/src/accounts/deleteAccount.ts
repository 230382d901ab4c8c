import { acquireSharedAlertLock } from '../alerts/locks';
import { runWithEntitlementLock } from '../billing/entitlements';
import type { Database } from '../database/pool';
import { deletePortfolioData } from '../portfolio/deletePortfolioData';

/** Deletes the account with `email`, if there is one, and everything that it owns. */
export function deleteAccount(database: Database, email: string): Promise<void> {
  return runWithEntitlementLock(database, async (transaction) => {
    await acquireSharedAlertLock(transaction);
    await transaction.query('DELETE FROM email_challenges WHERE email = $1', [email]);
    await transaction.query('DELETE FROM authorization_codes WHERE email = $1', [email]);

    // The row lock blocks a concurrent brokerage link, whose access would otherwise stay unrevoked.
    const { rows } = await transaction.query<{ id: string }>(
      'SELECT id FROM users WHERE email = $1 FOR UPDATE',
      [email],
    );
    if (!rows[0]) return;
    await deletePortfolioData(transaction, rows[0].id);
    await transaction.query('DELETE FROM users WHERE id = $1', [rows[0].id]);
  });
}
