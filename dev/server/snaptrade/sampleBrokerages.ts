import {
  normalizeSymbol,
  roundMoney,
  sumDecimals,
  toMajorUnit,
  type IsoDate,
} from '@tickpane/core';
import type { ServerContext } from '@tickpane/server/context';
import { Big } from 'big.js';
import { DateTime } from 'luxon';

import {
  buildAccount,
  buildActivity,
  buildOptionPosition,
  buildPosition,
  type SimulatedAccount,
  type WireActivity,
  type WirePosition,
} from './wireFormat';

export const SAMPLE_INSTITUTION = 'Alder Securities';
export const SAMPLE_HISTORY_MONTHS = 15;
export const SAMPLE_BOX = { value: 10_000, cost: 9_480 };

const SAMPLE_TOTAL = 50_000;
const RETIREMENT_CASH = 412.36;
const MONTHLY_DEPOSIT = 400;

/** Each symbol's approximate value, and its cost as a fraction of its price. */
type Targets = Record<string, [value: number, costRatio: number]>;

/** The invented brokerages that the portal offers. */
export const SAMPLE_BROKERAGES = new Map([
  [SAMPLE_INSTITUTION, buildUsAccounts],
  ['Kestrel Invest', buildUkAccounts],
]);

export function listSampleDeposits(now: number): { date: IsoDate; amount: number }[] {
  const lastMonth = DateTime.fromMillis(now, { zone: 'utc' }).minus({ months: 1 }).set({ day: 15 });
  return Array.from({ length: SAMPLE_HISTORY_MONTHS }, (_, index) => ({
    date: lastMonth.minus({ months: index }).toFormat('yyyy-MM-dd'),
    amount: MONTHLY_DEPOSIT,
  }));
}

/** Cash makes up the difference, so the total is `SAMPLE_TOTAL` at the current prices. */
async function buildUsAccounts(context: ServerContext): Promise<SimulatedAccount[]> {
  const now = context.clock.now();
  const shares = await buildShares(context, {
    AAPL: [7400, 0.71],
    MSFT: [5800, 0.82],
    NVDA: [5200, 0.56],
    AMZN: [3100, 0.9],
    JPM: [2400, 0.78],
    NKE: [1500, 1.24],
  });
  const retirementShares = await buildShares(context, {
    VOO: [8600, 0.8],
    'BRK.B': [2600, 0.87],
    LLY: [1900, 1.06],
  });
  const retirementTotal = sumValues(retirementShares).plus(RETIREMENT_CASH);
  const total = new Big(SAMPLE_TOTAL).minus(retirementTotal);
  const deposits: WireActivity[] = listSampleDeposits(now).map(({ date, amount }) =>
    buildActivity('CONTRIBUTION', amount, date),
  );
  return [
    buildAccount({
      name: 'Individual',
      number: '70418265',
      total: total.toNumber(),
      cash: { USD: total.minus(sumValues(shares)).minus(SAMPLE_BOX.value).toNumber() },
      positions: [...shares, ...buildBoxLegs(now)],
      activities: deposits,
      followsMarket: true,
    }),
    buildAccount({
      name: 'Roth IRA',
      number: '70419034',
      total: retirementTotal.toNumber(),
      cash: { USD: RETIREMENT_CASH },
      positions: retirementShares,
      followsMarket: true,
    }),
  ];
}

/** Covers the unusual cases: another currency, a short position and a missing price. */
async function buildUkAccounts(context: ServerContext): Promise<SimulatedAccount[]> {
  const positions = [
    ...(await buildShares(context, { 'VOD.L': [4200, 1.1], AAPL: [2500, 0.9], F: [-900, 1.08] })),
    buildPosition('WRENQ', 300, null, { description: 'Wren Robotics (delisted)' }),
  ];
  const account = { name: 'Dealing account', number: '55120987', currency: 'GBP' };
  return [buildAccount({ ...account, cash: { GBP: 1850.4 }, positions, followsMarket: true })];
}

async function buildShares({ market }: ServerContext, targets: Targets): Promise<WirePosition[]> {
  const quotes = await market.getQuotes(Object.keys(targets).map(normalizeSymbol));
  return Object.entries(targets).flatMap(([symbol, [value, costRatio]]) => {
    const quote = quotes.get(normalizeSymbol(symbol));
    if (!quote?.currency) return [];
    const { amount, currency } = toMajorUnit({ amount: quote.last, currency: quote.currency });
    return buildPosition(symbol, Math.trunc(value / Number(amount)), amount, {
      currency,
      description: quote.name,
      cost_basis: roundMoney(Number(amount) * costRatio),
    });
  });
}

/** Worth `SAMPLE_BOX.value`, and expires on the third Friday of next year's December. */
function buildBoxLegs(now: number): WirePosition[] {
  const earliestExpiry = DateTime.utc(new Date(now).getUTCFullYear() + 1, 12, 15);
  const daysToFriday = (12 - earliestExpiry.weekday) % 7;
  const expiry = earliestExpiry.plus({ days: daysToFriday }).toFormat('yyyy-MM-dd');
  const legs = [
    { type: 'call', strike: '5900', units: 1, price: 912, cost: '702.4' },
    { type: 'call', strike: '6010', units: -1, price: 848, cost: '648' },
    { type: 'put', strike: '6010', units: 1, price: 431, cost: '580.4' },
    { type: 'put', strike: '5900', units: -1, price: 395, cost: '540' },
  ] as const;
  return legs.map(({ type, strike, units, price, cost }) => ({
    ...buildOptionPosition({ underlying: 'SPX', expiry, strike, type }, units, price),
    cost_basis: cost,
  }));
}

function sumValues(positions: readonly WirePosition[]): Big {
  return sumDecimals(
    positions.map(({ units, price }) => roundMoney(new Big(units ?? 0).times(price ?? 0))),
  );
}
