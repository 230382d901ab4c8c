import {
  NATIVE_LINK_RETURN_URI,
  roundMoney,
  type IsoDate,
  type SyncedAccount,
} from '@tickpane/core';
import type { ServerContext } from '@tickpane/server/context';
import { runInTransaction, type Queryable } from '@tickpane/server/database/pool';
import { addDays } from '@tickpane/server/market/holidays';
import { listAccounts } from '@tickpane/server/portfolio/accountStore';
import { startLink } from '@tickpane/server/portfolio/linking';
import { replaceActivities } from '@tickpane/server/portfolio/snapshotStore';
import { syncConnection } from '@tickpane/server/portfolio/syncConnection';

import {
  listSampleDeposits,
  SAMPLE_BOX,
  SAMPLE_HISTORY_MONTHS,
  SAMPLE_INSTITUTION,
} from './sampleBrokerages';

type Deposit = ReturnType<typeof listSampleDeposits>[number];

interface PastDay {
  readonly date: IsoDate;
  readonly value: string;
  readonly boxValue: string;
  readonly flow: number;
}

/** Links a portfolio of 50,000, with a box of 10,000, and invents its past. Needs a paid tier. */
export async function seedPortfolio(context: ServerContext, userId: string): Promise<void> {
  await syncConnection(context, await linkSampleBrokerage(context, userId));

  for (const account of await listAccounts(context.database, userId)) {
    const boxId = account.positions.find(({ box }) => box)?.box?.id;
    const deposits = boxId ? listSampleDeposits(context.clock.now()) : [];
    const days = await buildPastDays(context, account, deposits);
    await runInTransaction(context.database, async (transaction) => {
      await saveDeposits(transaction, userId, account, deposits);
      await savePastDays(transaction, [userId, account.id, JSON.stringify(days)], boxId);
    });
  }
}

/** Inserts the connection directly, so that no sync job is left in the queue. */
async function linkSampleBrokerage(context: ServerContext, userId: string): Promise<string> {
  const response = await fetch(await startLink(context, userId, NATIVE_LINK_RETURN_URI), {
    method: 'POST',
    body: new URLSearchParams({ institution: SAMPLE_INSTITUTION }),
    redirect: 'manual',
  });
  const { searchParams } = new URL(response.headers.get('location') ?? '');
  const id = crypto.randomUUID();
  await context.database.query(
    `WITH confirmed AS (UPDATE brokerage_users SET link_expires_at = NULL WHERE user_id = $2)
     INSERT INTO brokerage_connections (id, user_id, external_id, institution)
     VALUES ($1, $2, $3, $4)`,
    [id, userId, searchParams.get('connection_id'), SAMPLE_INSTITUTION],
  );
  return id;
}

/** Works backward from today's value, applying the shares' daily returns and the deposits. */
async function buildPastDays(
  context: ServerContext,
  account: SyncedAccount,
  deposits: readonly Deposit[],
): Promise<PastDay[]> {
  const dates = listSessionDates(context);
  const shareValues = await computeShareValues(context, account, dates);
  const hasBox = account.positions.some(({ box }) => box);
  const sumDeposits = (index: number): number =>
    deposits
      .filter(({ date }) => dates.findLastIndex((sessionDate) => sessionDate >= date) === index)
      .reduce((sum, { amount }) => sum + amount, 0);

  let value = Number(shareValues[0]) + Number(account.cash[0]?.amount);
  const shareWeight = Number(shareValues[0]) / value;
  return dates.map((date, index) => {
    const boxDiscount = ((SAMPLE_BOX.value - SAMPLE_BOX.cost) * index) / dates.length;
    const boxValue = hasBox ? SAMPLE_BOX.value - boxDiscount : 0;
    const flow = sumDeposits(index);
    const day = { date, flow, value: roundMoney(value + boxValue), boxValue: roundMoney(boxValue) };
    const shareRatio = Number(shareValues[index + 1]) / Number(shareValues[index]) || 1;
    value = value * (1 + shareWeight * (shareRatio - 1)) - flow;
    return day;
  });
}

/** Newest first. */
function listSessionDates({ market, clock }: ServerContext): IsoDate[] {
  const latestDate = market.calendar.getLatestSession(clock.now()).date;
  return Array.from({ length: SAMPLE_HISTORY_MONTHS * 30 }, (_, index) =>
    addDays(latestDate, -index),
  ).filter((date) => market.calendar.getSession(date));
}

async function computeShareValues(
  { market }: ServerContext,
  account: SyncedAccount,
  dates: readonly IsoDate[],
): Promise<number[]> {
  let values = dates.map(() => 0);
  for (const { quoteSymbol, quantity, price } of account.positions) {
    if (!quoteSymbol) continue;
    const closes = await market.getDailyCloses(quoteSymbol).catch(() => []);
    values = dates.map((date, index) => {
      const close = index > 0 && closes.findLast((item) => item.date <= date)?.close;
      return Number(values[index]) + Number(quantity) * Number(close || price);
    });
  }
  return values;
}

async function saveDeposits(
  transaction: Queryable,
  userId: string,
  account: SyncedAccount,
  deposits: readonly Deposit[],
): Promise<void> {
  const startDate = deposits.at(-1)?.date;
  const items = deposits.map(({ date, amount }) => ({
    date,
    kind: 'transfer' as const,
    amount: String(amount),
    currency: null,
  }));
  if (startDate) await replaceActivities(transaction, userId, account, { startDate, items }, {});
}

async function savePastDays(
  transaction: Queryable,
  parameters: [userId: string, accountId: string, daysJson: string],
  boxId: string | undefined,
): Promise<void> {
  await transaction.query(
    `INSERT INTO portfolio_snapshots (user_id, account_id, date, currency, value, estimated_flow, flow)
     SELECT $1, $2, date, 'USD', value, flow, flow
     FROM json_to_recordset($3) AS days (date date, value numeric, flow numeric)
     ON CONFLICT DO NOTHING`,
    parameters,
  );
  if (!boxId) return;
  await transaction.query(
    `INSERT INTO portfolio_group_snapshots (user_id, account_id, group_id, date, value, flow)
     SELECT $1, $2, $4, date, "boxValue", 0
     FROM json_to_recordset($3) AS days (date date, "boxValue" numeric)
     ON CONFLICT DO NOTHING`,
    [...parameters, boxId],
  );
}
