import { Big } from 'big.js';

import type { Decimal } from '../decimal';
import { isPossibleSplit } from '../market/splits';
import { DAY_MS, type IsoDate } from '../time';
import { roundMoney, sumMoney, type ExchangeRates } from './money';
import { getSecurityKey } from './positions';
import type { Position, SyncedAccount } from './types';

// Balances change at once, but activities arrive a day or more later and can carry a neighboring
// date. Each sync therefore estimates its flow, and reported activities replace the estimate.

/** Smaller unexplained changes are usually dividends, fees or price moves around a trade. */
const MIN_ESTIMATE_FRACTION = 0.005;
const MAX_REPORTING_DELAY_DAYS = 6;
const NEIGHBOR_OFFSETS = [1, -1, 2, -2, 3, -3, 4, -4];

/** The bounds within which a balance change, divided by an activity's amount, matches it. */
const MIN_MATCH_RATIO = 0.5;
const MAX_MATCH_RATIO = 2;

export interface Activity {
  readonly date: IsoDate;
  /** Only a transfer is a flow. Income covers dividends, interest, fees and taxes. */
  readonly kind: 'transfer' | 'trade' | 'income';
  /** Positive for money in, in the account's currency. */
  readonly amount: Decimal | null;
}

export interface FlowEstimate {
  readonly date: IsoDate;
  readonly value: Decimal;
  readonly estimatedFlow: Decimal;
}

interface ResolvedFlow {
  readonly date: IsoDate;
  readonly flow: Decimal;
  readonly isEstimated: boolean;
}

interface LedgerDay extends FlowEstimate {
  /** The part of `estimatedFlow` that no activity explains. */
  unexplained: Big;
  transferred: Big;
  readonly activities: Activity[];
}

/** The change in value between two syncs that price moves do not explain. */
export function estimateFlow(
  previous: SyncedAccount,
  current: SyncedAccount,
  rates: ExchangeRates,
): Decimal {
  const currentByKey = new Map(current.positions.map((item) => [getSecurityKey(item), item]));
  function sumAccount(account: SyncedAccount): Decimal {
    const values = account.positions.map((position) => ({
      currency: position.currency,
      amount: valueAtCurrentPrice(position, currentByKey.get(getSecurityKey(position))),
    }));
    return sumMoney([...account.cash, ...values], current.currency, rates).total;
  }
  return roundMoney(new Big(sumAccount(current)).minus(sumAccount(previous)));
}

/** The flow of each of one account's snapshots. Both lists are oldest first. */
export function resolveFlows(
  estimates: readonly FlowEstimate[],
  activities: readonly Activity[],
  today: IsoDate,
): ResolvedFlow[] {
  const days: LedgerDay[] = estimates.map((estimate) => ({
    ...estimate,
    unexplained: new Big(estimate.estimatedFlow),
    transferred: new Big(0),
    activities: [],
  }));

  // The opening balance may already include the link date's activities, so they are matched last.
  const linkDate = days[0]?.date ?? today;
  const orderedActivities = [
    ...activities.filter(({ date }) => date > linkDate),
    ...activities.filter(({ date }) => date === linkDate),
  ];
  for (const activity of orderedActivities) {
    const day = findActivityDay(days, activity);
    if (!day) continue;
    day.activities.push(activity);
    if (activity.amount === null || activity.kind === 'trade') continue;
    day.unexplained = day.unexplained.minus(activity.amount);
    if (activity.kind === 'transfer') day.transferred = day.transferred.plus(activity.amount);
  }

  return days.map((day) => {
    // Some brokerages report no activities at all.
    const isReportPending = activities.length === 0 || isWithinReportingDelay(day.date, today);
    const isEstimated = shouldUseEstimate(day, isReportPending);
    const flow = isEstimated ? day.transferred.plus(day.unexplained) : day.transferred;
    return { date: day.date, flow: roundMoney(flow), isEstimated };
  });
}

function valueAtCurrentPrice(position: Position, current: Position | undefined): Decimal {
  const ownValue = position.lastKnownValue ?? '0';
  if (!current?.lastKnownValue) return ownValue;
  if (!position.quantity || !current.quantity || new Big(position.quantity).eq(current.quantity)) {
    return current.lastKnownValue;
  }
  if (position.price && current.price && isPossibleSplit(position.price, current.price)) {
    return ownValue;
  }
  return roundMoney(new Big(current.lastKnownValue).times(position.quantity).div(current.quantity));
}

/** The reported day, unless the balance moved by a similar amount on a nearby day instead. */
function findActivityDay(days: readonly LedgerDay[], activity: Activity): LedgerDay | undefined {
  const foundIndex = days.findIndex(({ date }) => date >= activity.date);
  const reportedIndex = foundIndex === -1 ? days.length : foundIndex;
  const reportedDay = days[reportedIndex];
  if (activity.kind === 'trade' || !Number(activity.amount)) return reportedDay;

  const getRatio = (day: LedgerDay): number => day.unexplained.toNumber() / Number(activity.amount);
  if (reportedDay && getRatio(reportedDay) >= MIN_MATCH_RATIO) return reportedDay;
  const matchingDay = NEIGHBOR_OFFSETS.flatMap((offset) => days[reportedIndex + offset] ?? [])
    .filter((day) => isWithinReportingDelay(day.date, activity.date))
    .find((day) => getRatio(day) >= MIN_MATCH_RATIO && getRatio(day) <= MAX_MATCH_RATIO);
  return matchingDay ?? reportedDay;
}

function shouldUseEstimate(day: LedgerDay, isReportPending: boolean): boolean {
  if (day.activities.some(({ kind, amount }) => kind === 'transfer' && amount === null))
    return true;
  const isSignificant = day.unexplained
    .abs()
    .gt(Math.abs(Number(day.value)) * MIN_ESTIMATE_FRACTION);
  return isReportPending && isSignificant && day.activities.every(({ kind }) => kind === 'income');
}

function isWithinReportingDelay(a: IsoDate, b: IsoDate): boolean {
  return Math.abs(Date.parse(a) - Date.parse(b)) <= MAX_REPORTING_DELAY_DAYS * DAY_MS;
}
