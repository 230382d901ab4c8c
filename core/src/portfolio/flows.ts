import { Big } from 'big.js';

import type { Decimal } from '../decimal';
import { DAY_MS, type IsoDate } from '../time';
import { roundMoney } from './money';

// Balances change at once, but activities arrive a day or more later and can carry a neighboring
// date. Each sync therefore estimates its flow, and reported activities replace the estimate.

/** Smaller unexplained changes are usually dividends, fees or price moves around a trade. */
const MIN_PENDING_FRACTION = 0.005;

/** An estimate that no activity can replace stays only if it is too large for income or a fee. */
const MIN_PERMANENT_FRACTION = 0.1;

const MAX_REPORTING_DELAY_DAYS = 6;
const NEARBY_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4];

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
  readonly openingFlow: Decimal;
}

interface ResolvedFlow {
  readonly date: IsoDate;
  readonly flow: Decimal;
  readonly isEstimated: boolean;
}

interface LedgerDay extends FlowEstimate {
  /** The part of `estimatedFlow` that no activity explains. */
  unexplained: Big;
  knownFlow: Big;
  readonly activities: Activity[];
}

/**
 * The flow of each of one account's snapshots. Both lists are oldest first. `isFinal` means that
 * the account is being removed, so no more activities will arrive.
 */
export function resolveFlows(
  estimates: readonly FlowEstimate[],
  activities: readonly Activity[],
  { isFinal }: { readonly isFinal: boolean },
): ResolvedFlow[] {
  const days = buildLedger(estimates, activities);

  function shouldUseEstimate(day: LedgerDay): boolean {
    if (day.activities.some(isUnvaluedTransfer)) return true;
    if (day.activities.some(({ kind }) => kind !== 'income')) return false;
    const isRecent = isWithinReportingDelay(day.date, days.at(-1)?.date ?? day.date);
    if (isRecent && !isFinal) return exceedsFraction(day, MIN_PENDING_FRACTION);
    // Some brokerages report no activities at all.
    const isUnreported = isRecent || activities.length === 0;
    return isUnreported && exceedsFraction(day, MIN_PERMANENT_FRACTION);
  }

  return days.map((day) => {
    const isEstimated = shouldUseEstimate(day);
    const flow = isEstimated ? day.knownFlow.plus(day.unexplained) : day.knownFlow;
    return { date: day.date, flow: roundMoney(flow), isEstimated };
  });
}

function buildLedger(
  estimates: readonly FlowEstimate[],
  activities: readonly Activity[],
): LedgerDay[] {
  const days: LedgerDay[] = estimates.map((estimate) => ({
    ...estimate,
    unexplained: new Big(estimate.estimatedFlow),
    knownFlow: new Big(estimate.openingFlow),
    activities: [],
  }));

  // The opening balance may already include the link date's activities, so they are matched later.
  const linkDate = days[0]?.date ?? '';
  const orderedActivities = [
    ...activities.filter(({ date }) => date > linkDate),
    ...activities.filter(({ date }) => date === linkDate),
  ];
  for (const activity of orderedActivities.filter((item) => !isUnvaluedTransfer(item))) {
    const day = findActivityDay(days, activity);
    day?.activities.push(activity);
    if (!day || activity.amount === null || activity.kind === 'trade') continue;
    day.unexplained = day.unexplained.minus(activity.amount);
    if (activity.kind === 'transfer') day.knownFlow = day.knownFlow.plus(activity.amount);
  }
  for (const activity of orderedActivities.filter(isUnvaluedTransfer)) {
    findUnvaluedTransferDay(days, activity.date)?.activities.push(activity);
  }
  return days;
}

/** The reported day, unless the balance moved by a similar amount on a nearby day instead. */
function findActivityDay(days: readonly LedgerDay[], activity: Activity): LedgerDay | undefined {
  const reportedDay = days.find(({ date }) => date >= activity.date);
  if (activity.kind === 'trade' || !Number(activity.amount)) return reportedDay;

  const getRatio = (day: LedgerDay): number => day.unexplained.toNumber() / Number(activity.amount);
  if (reportedDay && getRatio(reportedDay) >= MIN_MATCH_RATIO) return reportedDay;
  const matchingDay = listNearbyDays(days, activity.date).find(
    (day) => getRatio(day) >= MIN_MATCH_RATIO && getRatio(day) <= MAX_MATCH_RATIO,
  );
  return matchingDay ?? reportedDay;
}

/** The nearby day with the largest unexplained change, preferring one that no trade can explain. */
function findUnvaluedTransferDay(days: readonly LedgerDay[], date: IsoDate): LedgerDay | undefined {
  const candidates = listNearbyDays(days, date)
    .filter((day) => !day.activities.some(isUnvaluedTransfer))
    .sort((a, b) => b.unexplained.abs().cmp(a.unexplained.abs()));
  const dayWithoutTrades = candidates
    .filter((day) => day.activities.every(({ kind }) => kind !== 'trade'))
    .find((day) => exceedsFraction(day, MIN_PENDING_FRACTION));
  return dayWithoutTrades ?? candidates[0];
}

/** Nearest first. */
function listNearbyDays(days: readonly LedgerDay[], date: IsoDate): LedgerDay[] {
  const reportedIndex = days.filter((day) => day.date < date).length;
  return NEARBY_OFFSETS.flatMap((offset) => days[reportedIndex + offset] ?? []).filter(
    (day) => day === days[reportedIndex] || isWithinReportingDelay(day.date, date),
  );
}

function isUnvaluedTransfer({ kind, amount }: Activity): boolean {
  return kind === 'transfer' && amount === null;
}

function exceedsFraction({ unexplained, value }: LedgerDay, fraction: number): boolean {
  return unexplained.abs().gt(Math.abs(Number(value)) * fraction);
}

function isWithinReportingDelay(a: IsoDate, b: IsoDate): boolean {
  return Math.abs(Date.parse(a) - Date.parse(b)) <= MAX_REPORTING_DELAY_DAYS * DAY_MS;
}
