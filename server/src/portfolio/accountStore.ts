import type { IsoDate, SyncedAccount } from '@tickpane/core';

import type { Queryable } from '../database/pool';
import { updateFlows } from './snapshotStore';

export interface StoredAccount extends SyncedAccount {
  readonly activitiesFetchedOn: IsoDate;
  readonly isConnectionFailing: boolean;
}

export async function listAccounts(database: Queryable, userId: string): Promise<StoredAccount[]> {
  const { rows } = await database.query<Omit<StoredAccount, 'asOf'> & { asOf: Date }>(
    `SELECT accounts.id, connection_id AS "connectionId", name, currency, cash, positions,
            as_of AS "asOf", activities_fetched_on AS "activitiesFetchedOn",
            never_converted AS "neverConverted",
            connections.state = 'error' AS "isConnectionFailing"
     FROM portfolio_accounts accounts
     JOIN brokerage_connections connections ON connections.id = connection_id
     WHERE accounts.user_id = $1 ORDER BY name, accounts.id`,
    [userId],
  );
  return rows.map((row) => ({ ...row, asOf: row.asOf.toISOString() }));
}

export async function saveAccount(
  transaction: Queryable,
  userId: string,
  { id, connectionId, name, currency, cash, positions, neverConverted, asOf }: SyncedAccount,
  activitiesFetchedOn: IsoDate,
): Promise<void> {
  const holdingsJson = [cash, positions, neverConverted].map((value) => JSON.stringify(value));
  await transaction.query(
    `INSERT INTO portfolio_accounts
       (user_id, id, connection_id, name, currency, cash, positions, never_converted, as_of,
        activities_fetched_on)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (user_id, id) DO UPDATE
     SET (connection_id, name, currency, cash, positions, never_converted, as_of,
          activities_fetched_on) = ($3, $4, $5, $6, $7, $8, $9, $10)`,
    [userId, id, connectionId, name, currency, ...holdingsJson, asOf, activitiesFetchedOn],
  );
}

/** The snapshots stay. Their flows are finalized first, because the activities do not stay. */
export async function deleteAccounts(
  transaction: Queryable,
  connectionId: string,
  { exceptIds }: { readonly exceptIds: readonly string[] },
): Promise<void> {
  const { rows } = await transaction.query<{ userId: string; id: string }>(
    'SELECT user_id AS "userId", id FROM portfolio_accounts WHERE connection_id = $1 AND id <> ALL($2)',
    [connectionId, exceptIds],
  );
  for (const { userId, id } of rows) {
    await updateFlows(transaction, userId, id, { isFinal: true });
    await transaction.query('DELETE FROM portfolio_accounts WHERE user_id = $1 AND id = $2', [
      userId,
      id,
    ]);
  }
}
