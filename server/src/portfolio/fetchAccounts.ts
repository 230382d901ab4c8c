import { createHash } from 'node:crypto';
import { toInstant, type Instant, type IsoDate, type ReportedHoldings } from '@tickpane/core';

import type { ServerContext } from '../context';
import { addDays } from '../market/holidays';
import type { StoredAccount } from './accountStore';
import type {
  ActivityPage,
  BrokerageCredentials,
  ReportedAccount,
  ReportedActivity,
} from './brokerage';
import { callBrokerage } from './callBrokerage';
import type { ConnectionRecord } from './connectionStore';
import type { ActivityBatch } from './snapshotStore';

/** Brokerages add and correct activities after the fact, so this many days are read again. */
const ACTIVITY_OVERLAP_DAYS = 30;

export class LoginExpiredError extends Error {}
export class AccountsNotReadyError extends Error {}

interface SyncRequest {
  readonly connection: ConnectionRecord;
  readonly credentials: BrokerageCredentials;
  readonly storedAccounts: readonly StoredAccount[];
  /** The calendar date in New York. */
  readonly today: IsoDate;
}

export interface FetchedAccount extends ReportedHoldings {
  readonly id: string;
  readonly name: string;
  readonly currency: string;
  readonly asOf: Instant;
  /** Null when they were already fetched today. */
  readonly activities: ActivityBatch | null;
}

/** Reads everything that a sync needs from SnapTrade, and writes nothing. */
export async function fetchAccounts(
  context: ServerContext,
  request: SyncRequest,
): Promise<FetchedAccount[]> {
  const fetchedAccounts: FetchedAccount[] = [];
  for (const account of await fetchReadyAccounts(context, request)) {
    const { userId } = request.connection;
    const sharedId = computeAccountId(userId, account.identity);
    // Accounts of one connection are distinct even if their masked numbers and names are equal.
    const isIdTaken = fetchedAccounts.some((fetched) => fetched.id === sharedId);
    const id = isIdTaken ? computeAccountId(userId, account.id) : sharedId;

    const holdings = await fetchHoldings(context, request.credentials, account);
    const startDate = await findActivityStartDate(context, request, id);
    const activities = startDate
      ? await fetchActivities(context, request.credentials, account.id, startDate)
      : null;
    fetchedAccounts.push({ ...holdings, id, name: account.name, activities });
  }
  return fetchedAccounts;
}

/** The same account gets the same id under any connection, and its number is never stored. */
function computeAccountId(userId: string, identity: string): string {
  return createHash('sha256').update(`${userId}\n${identity}`).digest('hex').slice(0, 16);
}

async function fetchReadyAccounts(
  context: ServerContext,
  { credentials, connection }: SyncRequest,
): Promise<ReportedAccount[]> {
  const connections = await callBrokerage(context, (api) => api.listConnections(credentials));
  const reported = connections.find(({ id }) => id === connection.externalId);
  if (!reported || reported.isLoginExpired) {
    throw new LoginExpiredError('The connection is disabled or deleted at SnapTrade');
  }

  const accounts = await callBrokerage(context, (api) =>
    api.listAccounts(credentials, reported.id),
  );
  if (accounts.length === 0 || accounts.some(({ isReady }) => !isReady)) {
    throw new AccountsNotReadyError('SnapTrade has not loaded the accounts of the connection');
  }
  // Accounts with equal identities get their ids by order, so the order must be stable.
  return accounts.toSorted((a, b) => a.id.localeCompare(b.id));
}

async function fetchHoldings(
  context: ServerContext,
  credentials: BrokerageCredentials,
  { id, total, isItemized }: ReportedAccount,
): Promise<ReportedHoldings & Pick<FetchedAccount, 'currency' | 'asOf'>> {
  const cash = isItemized
    ? await callBrokerage(context, (api) => api.listBalances(credentials, id))
    : [];
  const currency = total?.currency ?? cash[0]?.currency ?? 'USD';
  const { positions, asOf } = isItemized
    ? await callBrokerage(context, (api) => api.listPositions(credentials, id, currency))
    : { positions: [], asOf: toInstant(context.clock.now()) };
  return { total, currency, cash, positions, asOf };
}

/** Null when activities were fetched today: SnapTrade allows one read per account per day. */
async function findActivityStartDate(
  { database }: ServerContext,
  { connection, storedAccounts, today }: SyncRequest,
  accountId: string,
): Promise<IsoDate | null> {
  const fetchedOn = storedAccounts.find(({ id }) => id === accountId)?.activitiesFetchedOn;
  if (fetchedOn) return fetchedOn < today ? addDays(fetchedOn, -ACTIVITY_OVERLAP_DAYS) : null;

  // An account that is linked again still has its earlier snapshots, but not their activities.
  const { rows } = await database.query<{ date: IsoDate | null }>(
    'SELECT min(date) AS date FROM portfolio_snapshots WHERE user_id = $1 AND account_id = $2',
    [connection.userId, accountId],
  );
  return addDays(rows[0]?.date ?? today, -ACTIVITY_OVERLAP_DAYS);
}

async function fetchActivities(
  context: ServerContext,
  credentials: BrokerageCredentials,
  externalAccountId: string,
  startDate: IsoDate,
): Promise<ActivityBatch> {
  const items: ReportedActivity[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const range = { startDate, offset };
    const page: ActivityPage = await callBrokerage(context, (api) =>
      api.listActivities(credentials, externalAccountId, range),
    );
    items.push(...page.activities);
    offset = page.nextOffset;
  }
  return { startDate, items };
}
