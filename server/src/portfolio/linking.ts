import { MINUTE_MS, toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { deletePortfolioDigest } from '../digests/portfolioDigestStore';
import { deleteAccounts } from './accountStore';
import { BrokerageError, type BrokerageCredentials, type ReportedConnection } from './brokerage';
import { callBrokerage } from './callBrokerage';
import { listConnections, lockPortfolio, queueSync, requireConnection } from './connectionStore';
import { ensureCredentials, findCredentials } from './credentials';
import { deletePortfolioData } from './deletePortfolioData';
import { queueRevocation } from './revocationQueue';

const LINK_LIFETIME_MS = 30 * MINUTE_MS;

/** Returns the portal's URL. With `connectionId`, the portal repairs that connection. */
export async function startLink(
  context: ServerContext,
  userId: string,
  redirectUri: string,
  connectionId?: string,
): Promise<string> {
  const { database, clock } = context;
  const connection = connectionId ? await requireConnection(database, userId, connectionId) : null;
  const credentials = await ensureCredentials(context, userId);
  await setLinkExpiry(database, userId, toInstant(clock.now() + LINK_LIFETIME_MS));

  // A connection that was deleted at SnapTrade cannot be repaired, only linked again.
  const reported = connection ? await fetchConnections(context, credentials) : [];
  const reconnectId = reported.find(({ id }) => id === connection?.externalId)?.id;
  return callBrokerage(context, (api) =>
    api.createPortalUrl(credentials, { redirectUri, reconnectId }),
  );
}

/** The portal's redirect is unsigned, so new and repaired connections are read from SnapTrade. */
export async function confirmLink(context: ServerContext, userId: string): Promise<void> {
  const credentials = await findCredentials(context, userId);
  if (!credentials) return;
  const reported = await fetchConnections(context, credentials);

  await runInTransaction(context.database, async (transaction) => {
    if ((await lockPortfolio(transaction, userId)) !== credentials.userId) return;
    for (const connection of reported) {
      const connectionId = await saveLinkedConnection(transaction, userId, connection);
      if (!connectionId) continue;
      await queueSync(transaction, connectionId, context.clock.now());
      await setLinkExpiry(transaction, userId, null);
    }
  });
}

/** Completes links whose app never reported back, and ends those that were abandoned. */
export async function checkPendingLinks(context: ServerContext): Promise<void> {
  const { rows } = await context.database.query<{ userId: string }>(
    `SELECT user_id AS "userId" FROM brokerage_users
     WHERE link_expires_at IS NOT NULL ORDER BY link_expires_at`,
  );
  let isReachable = true;
  for (const { userId } of rows) {
    try {
      if (isReachable) await confirmLink(context, userId);
    } catch (err) {
      context.logger.warn({ err }, 'Could not check a pending brokerage link');
      // One timeout per user would occupy a worker for minutes.
      isReachable = !(err instanceof BrokerageError && err.status === null);
    }
    await endExpiredLink(context, userId);
  }
}

export async function disconnectBrokerage(
  { database, clock }: ServerContext,
  userId: string,
  connectionId: string,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const externalUserId = await lockPortfolio(transaction, userId);
    const { externalId } = await requireConnection(transaction, userId, connectionId);
    const connections = await listConnections(transaction, userId);
    const remaining = connections.filter(({ id }) => id !== connectionId);
    if (!externalUserId || remaining.length === 0) return deletePortfolioData(transaction, userId);

    await deleteAccounts(transaction, connectionId, { exceptIds: [] });
    // Another connection may report the same accounts, so the remaining ones become due.
    await transaction.query(
      `UPDATE brokerage_connections SET next_sync_at = $2 WHERE user_id = $1 AND state = 'active'`,
      [userId, toInstant(clock.now())],
    );
    for (const { id, isDuplicate } of remaining) {
      if (isDuplicate) await queueSync(transaction, id, clock.now());
    }
    await transaction.query(
      `UPDATE brokerage_connections
       SET state = 'disconnected', institution = '', next_sync_at = NULL WHERE id = $1`,
      [connectionId],
    );
    await deletePortfolioDigest(transaction, userId);
    await queueRevocation(transaction, externalUserId, externalId);
  });
}

function fetchConnections(
  context: ServerContext,
  credentials: BrokerageCredentials,
): Promise<ReportedConnection[]> {
  return callBrokerage(context, (api) => api.listConnections(credentials));
}

/** Returns the connection's id if it is new or its login was repaired. */
async function saveLinkedConnection(
  transaction: Queryable,
  userId: string,
  { id, institution, isLoginExpired }: ReportedConnection,
): Promise<string | undefined> {
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO brokerage_connections AS saved (user_id, external_id, institution)
     VALUES ($1, $2, $3)
     ON CONFLICT (user_id, external_id) DO UPDATE SET is_login_expired = false
       WHERE saved.state = 'error' AND saved.is_login_expired AND NOT $4
     RETURNING id`,
    [userId, id, institution, isLoginExpired],
  );
  return rows[0]?.id;
}

async function setLinkExpiry(
  database: Queryable,
  userId: string,
  expiresAt: string | null,
): Promise<void> {
  await database.query('UPDATE brokerage_users SET link_expires_at = $2 WHERE user_id = $1', [
    userId,
    expiresAt,
  ]);
}

async function endExpiredLink({ database, clock }: ServerContext, userId: string): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const { rowCount } = await transaction.query(
      `UPDATE brokerage_users SET link_expires_at = NULL
       WHERE user_id = $1 AND link_expires_at <= $2`,
      [userId, toInstant(clock.now())],
    );
    if (rowCount === 1 && (await listConnections(transaction, userId)).length === 0) {
      await deletePortfolioData(transaction, userId);
    }
  });
}
