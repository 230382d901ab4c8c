import { MINUTE_MS, SECOND_MS, toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { getExchangeDate, NEW_YORK_TIME_ZONE } from '../market/calendar';
import { listAccounts } from './accountStore';
import { BrokerageError } from './brokerage';
import { CONNECTION_RECORD_COLUMNS, type ConnectionRecord } from './connectionStore';
import { findCredentials } from './credentials';
import { AccountsNotReadyError, fetchAccounts, LoginExpiredError } from './fetchAccounts';
import { loadMarketPrices, saveExchangeRates } from './marketPrices';
import { saveSync } from './saveSync';
import { getNextSyncTime, PORTFOLIO_TIERS } from './syncSchedule';

const FIRST_RETRY_DELAY_MS = 5 * MINUTE_MS;
const FIRST_DEFERRAL_DELAY_MS = 15 * SECOND_MS;

/** About an hour of deferrals, after which the connection reports an error. */
const MAX_DEFERRAL_COUNT = 8;

/** Saves the whole connection in one transaction, or records why it could not. */
export async function syncConnection(context: ServerContext, connectionId: string): Promise<void> {
  const startedAt = context.clock.now();
  const { rows } = await context.database.query<ConnectionRecord & { isEntitled: boolean }>(
    `UPDATE brokerage_connections connections
     SET is_syncing = get_effective_tier(users, $2) = ANY($3) FROM users
     WHERE connections.id = $1 AND users.id = user_id AND state <> 'disconnected'
     RETURNING ${CONNECTION_RECORD_COLUMNS}, is_syncing AS "isEntitled"`,
    [connectionId, toInstant(startedAt), PORTFOLIO_TIERS],
  );
  const [connection] = rows;
  if (!connection?.isEntitled) return;

  try {
    await fetchAndSave(context, connection, startedAt);
  } catch (err) {
    context.logger.warn({ err, connectionId }, 'Brokerage sync did not complete');
    await recordFailure(context, connection, startedAt, err);
  }
}

async function fetchAndSave(
  context: ServerContext,
  connection: ConnectionRecord,
  startedAt: number,
): Promise<void> {
  const credentials = await findCredentials(context, connection.userId);
  if (!credentials) return;

  const today = getExchangeDate(startedAt, NEW_YORK_TIME_ZONE);
  const storedAccounts = await listAccounts(context.database, connection.userId);
  const accounts = await fetchAccounts(context, { connection, credentials, storedAccounts, today });

  const activities = accounts.flatMap((account) => account.activities?.items ?? []);
  const activityCurrencies = activities.flatMap(({ currency }) => currency ?? []);
  const market = await loadMarketPrices(
    context,
    [...accounts, ...storedAccounts],
    activityCurrencies,
  );
  await saveExchangeRates(context, market);
  await runInTransaction(context.database, (transaction) =>
    saveSync(transaction, { connection, startedAt, today, accounts, market }),
  );
}

/** A rate limit or an account that is still loading defers the sync without showing an error. */
async function recordFailure(
  { database, clock }: ServerContext,
  { id, failureCount }: ConnectionRecord,
  startedAt: number,
  error: unknown,
): Promise<void> {
  const retryAfterMs = error instanceof BrokerageError ? error.retryAfterMs : null;
  const isTemporary = retryAfterMs !== null || error instanceof AccountsNotReadyError;
  const isDeferred = isTemporary && failureCount < MAX_DEFERRAL_COUNT;
  const isLoginExpired = error instanceof LoginExpiredError;

  const firstDelayMs = isDeferred ? FIRST_DEFERRAL_DELAY_MS : FIRST_RETRY_DELAY_MS;
  const delayMs = Math.max(firstDelayMs * 2 ** failureCount, retryAfterMs ?? 0);
  const scheduledTime = getNextSyncTime(clock.now());
  const nextSyncAt = isLoginExpired
    ? scheduledTime
    : Math.min(clock.now() + delayMs, scheduledTime);

  await database.query(
    `UPDATE brokerage_connections
     SET state = CASE WHEN $4 THEN state ELSE 'error' END,
         is_login_expired = is_login_expired OR $5,
         is_syncing = false, failure_count = failure_count + 1, next_sync_at = $3
     WHERE id = $1 AND state <> 'disconnected' AND (last_sync_at > $2) IS NOT TRUE`,
    [id, toInstant(startedAt), toInstant(nextSyncAt), isDeferred, isLoginExpired],
  );
}
