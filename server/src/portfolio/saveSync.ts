import {
  listNeverConverted,
  toInstant,
  valueReportedHoldings,
  type IsoDate,
  type MarketPrices,
  type SyncedAccount,
} from '@tickpane/core';

import type { Queryable } from '../database/pool';
import { deletePortfolioDigest } from '../digests/portfolioDigestStore';
import { deleteAccounts, listAccounts, saveAccount } from './accountStore';
import { lockPortfolio, type ConnectionRecord } from './connectionStore';
import type { FetchedAccount } from './fetchAccounts';
import { replaceActivities, saveSnapshots, updateFlows } from './snapshotStore';
import { getNextSyncTime } from './syncSchedule';

interface SyncResult {
  readonly connection: ConnectionRecord;
  readonly startedAt: number;
  readonly today: IsoDate;
  readonly accounts: readonly FetchedAccount[];
  readonly market: MarketPrices;
}

/** Writes nothing if the connection was removed, or a later sync finished, in the meantime. */
export async function saveSync(transaction: Queryable, result: SyncResult): Promise<void> {
  const { connection, startedAt, accounts } = result;
  await lockPortfolio(transaction, connection.userId);
  const storedAccounts = await listAccounts(transaction, connection.userId);
  const { rowCount } = await transaction.query(
    `UPDATE brokerage_connections
     SET state = 'active', is_login_expired = false, is_syncing = false, failure_count = 0,
         last_sync_at = $2, next_sync_at = $3
     WHERE id = $1 AND state <> 'disconnected' AND (last_sync_at > $2) IS NOT TRUE`,
    [connection.id, toInstant(startedAt), toInstant(getNextSyncTime(startedAt))],
  );
  if (rowCount === 0) return;

  const hasNewAccount = accounts.some(({ id }) =>
    storedAccounts.every((stored) => stored.id !== id),
  );
  if (hasNewAccount) await deletePortfolioDigest(transaction, connection.userId);

  const reportedIds = accounts.map(({ id }) => id);
  await deleteAccounts(transaction, connection.id, { exceptIds: reportedIds });
  for (const fetched of accounts) {
    const previous = storedAccounts.find(({ id }) => id === fetched.id);
    // An account that is linked twice stays with its first connection while that one works.
    const isDuplicate =
      previous && previous.connectionId !== connection.id && !previous.isConnectionFailing;
    if (!isDuplicate) await saveFetchedAccount(transaction, result, previous, fetched);
  }
}

async function saveFetchedAccount(
  transaction: Queryable,
  { connection, today, market }: SyncResult,
  previous: SyncedAccount | undefined,
  fetched: FetchedAccount,
): Promise<void> {
  const { userId } = connection;
  const { id, name, currency, asOf, activities } = fetched;
  if (!previous && !activities) throw new Error(`Account ${id} was removed during its sync`);

  const holdings = valueReportedHoldings(id, fetched, previous, market.rates);
  const neverConverted = listNeverConverted(previous, { currency, ...holdings }, market.rates);
  const account = {
    id,
    connectionId: connection.id,
    name,
    currency,
    asOf,
    neverConverted,
    ...holdings,
  };

  await saveAccount(transaction, userId, account, today);
  if (activities) await replaceActivities(transaction, userId, account, activities, market.rates);
  await saveSnapshots(transaction, userId, previous, account, market);
  await updateFlows(transaction, userId, id, { isFinal: false });
}
