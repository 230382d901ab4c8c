import {
  valuePortfolio,
  type AccountSnapshot,
  type Money,
  type Portfolio,
  type PortfolioRecords,
  type Snapshot,
} from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import type { DailyClose } from '../market/marketData';
import { listAccounts } from './accountStore';
import { listConnections } from './connectionStore';
import { listExchangeRates, loadMarketPrices } from './marketPrices';

const BENCHMARK_SYMBOL = '^GSPC';

type Preferences = Pick<PortfolioRecords, 'preferredCurrency' | 'excludedGroupIds'>;

/** Values the user's portfolio at current prices. The caller checks the tier. */
export async function loadPortfolio(context: ServerContext, userId: string): Promise<Portfolio> {
  const records = await runInTransaction(context.database, async (transaction) => {
    // All statements see the same commits, so the result never mixes two syncs.
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return readRecords(transaction, userId);
  });
  const [market, benchmarkCloses] = await Promise.all([
    loadMarketPrices(context, records.accounts, listCurrencies(records.snapshots)),
    records.snapshots.length > 0 ? loadBenchmarkCloses(context) : [],
  ]);
  return valuePortfolio({ ...records, benchmarkCloses }, market);
}

async function readRecords(
  transaction: Queryable,
  userId: string,
): Promise<Omit<PortfolioRecords, 'benchmarkCloses'>> {
  const selectRows = async <Row extends object>(sql: string): Promise<Row[]> =>
    (await transaction.query<Row>(sql, [userId])).rows;

  const [preferences] = await selectRows<Preferences>(
    `SELECT currency AS "preferredCurrency",
       array(SELECT group_id FROM portfolio_exclusions WHERE user_id = $1) AS "excludedGroupIds"
     FROM brokerage_users WHERE user_id = $1`,
  );
  const snapshots = await selectRows<AccountSnapshot>(
    `SELECT account_id AS "accountId", date, currency, value, flow
     FROM portfolio_snapshots WHERE user_id = $1 ORDER BY date`,
  );
  return {
    ...(preferences ?? { preferredCurrency: null, excludedGroupIds: [] }),
    connections: await listConnections(transaction, userId),
    accounts: await listAccounts(transaction, userId),
    snapshots,
    excludedBoxSnapshots: await selectRows<Snapshot>(
      `SELECT account_id AS "accountId", date, value, flow
       FROM portfolio_group_snapshots JOIN portfolio_exclusions USING (user_id, group_id)
       WHERE user_id = $1 ORDER BY date`,
    ),
    estimatedFlows: await selectRows<Money>(
      `SELECT currency, flow AS amount FROM portfolio_snapshots
       WHERE user_id = $1 AND is_flow_estimated`,
    ),
    pastRates: snapshots[0]
      ? await listExchangeRates(transaction, listCurrencies(snapshots), snapshots[0].date)
      : [],
  };
}

function listCurrencies(snapshots: readonly AccountSnapshot[]): string[] {
  return [...new Set(snapshots.map(({ currency }) => currency))];
}

/** Ends with the current quote, so that the index is as fresh as the holdings' prices. */
async function loadBenchmarkCloses({ market }: ServerContext): Promise<DailyClose[]> {
  const [closes, quotes] = await Promise.all([
    market.getDailyCloses(BENCHMARK_SYMBOL).catch(() => []),
    market.getQuotes([BENCHMARK_SYMBOL]),
  ]);
  const quote = quotes.get(BENCHMARK_SYMBOL);
  if (!quote) return closes;
  const earlierCloses = closes.filter(({ date }) => date < quote.sessionDate);
  return [...earlierCloses, { date: quote.sessionDate, close: quote.last }];
}
