import { runInTransaction, type Database } from '../database/pool';
import { deletePortfolioDigest } from '../digests/portfolioDigestStore';
import { HttpError } from '../http/errors';
import { listAccounts } from './accountStore';
import { lockPortfolio } from './connectionStore';

// Each preference changes the digest's figures, so the digest is deleted and written again on read.

export async function setGroupExcluded(
  database: Database,
  userId: string,
  groupId: string,
  isExcluded: boolean,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await lockPortfolio(transaction, userId);
    const positions = (await listAccounts(transaction, userId)).flatMap((item) => item.positions);
    if (!positions.some(({ box }) => box?.id === groupId)) {
      throw new HttpError(404, 'not_found', 'This box is no longer in your portfolio.');
    }
    await transaction.query(
      isExcluded
        ? 'INSERT INTO portfolio_exclusions VALUES ($1, $2) ON CONFLICT DO NOTHING'
        : 'DELETE FROM portfolio_exclusions WHERE user_id = $1 AND group_id = $2',
      [userId, groupId],
    );
    await deletePortfolioDigest(transaction, userId);
  });
}

export async function setPortfolioCurrency(
  database: Database,
  userId: string,
  currency: string,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const { rowCount } = await transaction.query(
      `UPDATE brokerage_users SET currency = $2 WHERE user_id = $1
       AND EXISTS (SELECT FROM portfolio_accounts WHERE user_id = $1 AND currency = $2)`,
      [userId, currency],
    );
    if (rowCount === 0) {
      throw new HttpError(422, 'unknown_currency', `None of your accounts is in ${currency}.`);
    }
    await deletePortfolioDigest(transaction, userId);
  });
}
