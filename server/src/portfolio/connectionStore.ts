import { MINUTE_MS, toInstant, type BrokerConnection } from '@tickpane/core';

import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { enqueueJob } from '../jobs/queue';

export const SYNC_JOB = 'sync-brokerage';

/** A sync that has not finished after this long, as after a crash, is queued again. */
const SYNC_LEASE_MS = 5 * MINUTE_MS;

/** Alert checks and deliveries run first. */
const SYNC_PRIORITY = 10;

export interface ConnectionRecord {
  readonly id: string;
  readonly userId: string;
  readonly externalId: string;
  readonly state: BrokerConnection['state'];
  readonly failureCount: number;
}

export const CONNECTION_RECORD_COLUMNS = `connections.id, user_id AS "userId",
  external_id AS "externalId", state, failure_count AS "failureCount"`;

export async function listConnections(
  database: Queryable,
  userId: string,
): Promise<BrokerConnection[]> {
  type Row = Omit<BrokerConnection, 'lastSyncAt'> & { lastSyncAt: Date | null };
  const { rows } = await database.query<Row>(
    `SELECT id, user_id AS "userId", institution, state, last_sync_at AS "lastSyncAt",
            is_login_expired AS "isLoginExpired", is_syncing AS "isSyncing",
            last_sync_at IS NOT NULL AND NOT has_accounts
              AND bool_or(has_accounts) OVER (PARTITION BY institution) AS "isDuplicate"
     FROM brokerage_connections connections, LATERAL (
       SELECT EXISTS (SELECT FROM portfolio_accounts WHERE connection_id = connections.id)
     ) AS accounts (has_accounts)
     WHERE user_id = $1 AND state <> 'disconnected'
     ORDER BY institution, id`,
    [userId],
  );
  return rows.map((row) => ({ ...row, lastSyncAt: row.lastSyncAt?.toISOString() ?? null }));
}

/** Throws 404 unless `userId` owns the connection. */
export async function requireConnection(
  database: Queryable,
  userId: string,
  connectionId: string,
): Promise<ConnectionRecord> {
  const { rows } = await database.query<ConnectionRecord>(
    `SELECT ${CONNECTION_RECORD_COLUMNS} FROM brokerage_connections connections
     WHERE user_id = $1 AND id = $2 AND state <> 'disconnected'`,
    [userId, connectionId],
  );
  if (!rows[0]) throw new HttpError(404, 'not_found', 'This brokerage is no longer linked.');
  return rows[0];
}

/** Serializes changes to one user's portfolio. Returns the SnapTrade user id, or null with none. */
export async function lockPortfolio(
  transaction: Queryable,
  userId: string,
): Promise<string | null> {
  const { rows } = await transaction.query<{ id: string }>(
    'SELECT external_user_id AS id FROM brokerage_users WHERE user_id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  return rows[0]?.id ?? null;
}

/**
 * `next_sync_at` drives every retry, because the job queue keeps the job of a killed process, and
 * any named queue that it is in, locked for hours.
 */
export async function queueSync(
  transaction: Queryable,
  connectionId: string,
  now: number,
): Promise<void> {
  await transaction.query(
    'UPDATE brokerage_connections SET is_syncing = true, next_sync_at = $2 WHERE id = $1',
    [connectionId, toInstant(now + SYNC_LEASE_MS)],
  );
  const options = {
    jobKey: `${SYNC_JOB}:${connectionId}`,
    maxAttempts: 1,
    priority: SYNC_PRIORITY,
  };
  await enqueueJob(transaction, SYNC_JOB, { connectionId }, options);
}
