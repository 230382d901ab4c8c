import {
  computeBoxSnapshots,
  computeOpeningFlow,
  computeSnapshotValue,
  convertAmount,
  createRateCursor,
  estimateFlow,
  resolveFlows,
  type Activity,
  type ExchangeRates,
  type FlowEstimate,
  type IsoDate,
  type MarketPrices,
  type SyncedAccount,
} from '@tickpane/core';

import type { Queryable } from '../database/pool';
import type { ReportedActivity } from './brokerage';
import { listExchangeRates } from './marketPrices';

export interface ActivityBatch {
  /** `items` replaces every stored activity from this date on. */
  readonly startDate: IsoDate;
  readonly items: readonly ReportedActivity[];
}

/** Each sync of a session overwrites that session's values and adds to its flows. */
export async function saveSnapshots(
  transaction: Queryable,
  userId: string,
  previous: SyncedAccount | undefined,
  account: SyncedAccount,
  market: MarketPrices,
): Promise<void> {
  const key = [userId, account.id, market.sessionDate];
  const estimatedFlow = previous ? estimateFlow(previous, account, market) : '0';
  const openingFlow = previous ? computeOpeningFlow(previous, account, market.rates) : '0';
  await transaction.query(
    `INSERT INTO portfolio_snapshots AS saved
       (user_id, account_id, date, currency, value, estimated_flow, opening_flow)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, date, account_id) DO UPDATE
     SET currency = $4, value = $5, estimated_flow = saved.estimated_flow + $6,
         opening_flow = saved.opening_flow + $7`,
    [...key, account.currency, computeSnapshotValue(account, market), estimatedFlow, openingFlow],
  );
  await transaction.query(
    `INSERT INTO portfolio_group_snapshots AS saved
       (user_id, account_id, date, group_id, value, flow)
     SELECT $1, $2, $3, "groupId", value, flow
     FROM json_to_recordset($4) AS boxes ("groupId" text, value numeric, flow numeric)
     ON CONFLICT (user_id, group_id, date) DO UPDATE
     SET value = EXCLUDED.value, flow = saved.flow + EXCLUDED.flow`,
    [...key, JSON.stringify(computeBoxSnapshots(previous, account, market))],
  );
}

export async function replaceActivities(
  transaction: Queryable,
  userId: string,
  account: SyncedAccount,
  { startDate, items }: ActivityBatch,
  rates: ExchangeRates,
): Promise<void> {
  const currencies = new Set([
    account.currency,
    ...items.flatMap(({ currency }) => currency ?? []),
  ]);
  const pastRates = await listExchangeRates(transaction, [...currencies], startDate);
  const getRatesOn = createRateCursor(pastRates, rates);
  const activities = items
    .toSorted((a, b) => Date.parse(a.date) - Date.parse(b.date))
    .map(({ date, kind, amount, currency }) => ({
      date,
      kind,
      amount: convertAmount(
        amount,
        currency ?? account.currency,
        account.currency,
        getRatesOn(date),
      ),
    }));
  await transaction.query(
    'DELETE FROM portfolio_activities WHERE user_id = $1 AND account_id = $2 AND date >= $3',
    [userId, account.id, startDate],
  );
  await transaction.query(
    `INSERT INTO portfolio_activities (user_id, account_id, date, kind, amount)
     SELECT $1, $2, date, kind, sum(amount)
     FROM json_to_recordset($4) AS activities (date date, kind text, amount numeric)
     WHERE date >= $3 GROUP BY date, kind, amount IS NULL`,
    [userId, account.id, startDate, JSON.stringify(activities)],
  );
}

/** Recomputes every flow of the account, so that a late activity corrects the day it belongs to. */
export async function updateFlows(
  transaction: Queryable,
  userId: string,
  accountId: string,
  options: { readonly isFinal: boolean },
): Promise<void> {
  const estimates = await transaction.query<FlowEstimate>(
    `SELECT date, value, estimated_flow AS "estimatedFlow", opening_flow AS "openingFlow"
     FROM portfolio_snapshots WHERE user_id = $1 AND account_id = $2 ORDER BY date`,
    [userId, accountId],
  );
  const activities = await transaction.query<Activity>(
    `SELECT date, kind, amount FROM portfolio_activities
     WHERE user_id = $1 AND account_id = $2 ORDER BY date, kind DESC`,
    [userId, accountId],
  );
  await transaction.query(
    `UPDATE portfolio_snapshots saved SET flow = resolved.flow, is_flow_estimated = "isEstimated"
     FROM json_to_recordset($3) AS resolved (date date, flow numeric, "isEstimated" boolean)
     WHERE user_id = $1 AND account_id = $2 AND saved.date = resolved.date
       AND (saved.flow, is_flow_estimated) <> (resolved.flow, "isEstimated")`,
    [userId, accountId, JSON.stringify(resolveFlows(estimates.rows, activities.rows, options))],
  );
}
