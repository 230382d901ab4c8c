import { Big } from 'big.js';

import { sumDecimals, type Decimal } from '../decimal';
import type { IsoDate } from '../time';
import { groupItems } from './grouping';
import { convertAmount, type ExchangeRates } from './money';
import type { ValuePoint } from './returns';
import type { HistoryPoint } from './schemas';

const ZERO_AMOUNT = '0.00';

/** The daily value of an account, or of a box in it, in the account's currency. */
export interface Snapshot extends ValuePoint {
  readonly accountId: string;
}

export interface AccountSnapshot extends Snapshot {
  readonly currency: string;
}

export interface DatedRate {
  readonly date: IsoDate;
  readonly currency: string;
  readonly unitsPerUsd: Decimal;
}

/** Every list is oldest first. */
export interface HistoryRecords {
  readonly snapshots: readonly AccountSnapshot[];
  readonly excludedBoxSnapshots: readonly Snapshot[];
  readonly pastRates: readonly DatedRate[];
  readonly benchmarkCloses: readonly { readonly date: IsoDate; readonly close: Decimal }[];
}

interface CurrentValuation {
  readonly date: IsoDate;
  readonly value: Decimal;
  readonly currency: string;
  readonly rates: ExchangeRates;
  readonly accountIds: ReadonlySet<string>;
}

/** Sums the accounts' snapshots by date. An account that missed a day keeps its last value. */
export function buildHistory(records: HistoryRecords, current: CurrentValuation): HistoryPoint[] {
  const snapshots = convertMembershipToFlows(subtractExcludedBoxes(records), current.accountIds);
  const getRatesOn = createRateCursor(records.pastRates, current.rates);
  const getBenchmarkOn = createDateCursor(records.benchmarkCloses);
  const latestByAccount = new Map<string, AccountSnapshot>();
  const history: HistoryPoint[] = [];

  function addPoint(date: IsoDate, value: Decimal, flow: Decimal): void {
    history.push({ date, value, flow, benchmark: getBenchmarkOn(date)?.close ?? null });
  }

  for (const [date, daySnapshots] of groupItems(snapshots, (snapshot) => snapshot.date)) {
    for (const snapshot of daySnapshots) latestByAccount.set(snapshot.accountId, snapshot);
    const rates = getRatesOn(date);
    const flowSnapshots = daySnapshots.filter(({ flow }) => Number(flow) !== 0);
    addPoint(
      date,
      sumField(latestByAccount.values(), 'value', current.currency, rates),
      sumField(flowSnapshots, 'flow', current.currency, rates),
    );
  }

  const lastPoint = history.at(-1);
  if (lastPoint && lastPoint.date >= current.date) lastPoint.value = current.value;
  else if (lastPoint) addPoint(current.date, current.value, ZERO_AMOUNT);
  return history;
}

function subtractExcludedBoxes(records: HistoryRecords): AccountSnapshot[] {
  const boxesByDate = groupItems(records.excludedBoxSnapshots, ({ date }) => date);
  return records.snapshots.map((snapshot) => {
    const boxes = boxesByDate
      .get(snapshot.date)
      ?.filter((box) => box.accountId === snapshot.accountId);
    if (!boxes?.length) return snapshot;
    const subtractField = (field: 'value' | 'flow'): Decimal =>
      new Big(snapshot[field]).minus(sumDecimals(boxes.map((box) => box[field]))).toFixed();
    return { ...snapshot, value: subtractField('value'), flow: subtractField('flow') };
  });
}

/** An account's first value is a deposit, and a removed account's last value is a withdrawal. */
function convertMembershipToFlows(
  snapshots: readonly AccountSnapshot[],
  currentAccountIds: ReadonlySet<string>,
): AccountSnapshot[] {
  const seriesByAccount = groupItems(snapshots, ({ accountId }) => accountId);
  return snapshots.map((snapshot) => {
    const series = seriesByAccount.get(snapshot.accountId) ?? [];
    const adjusted = snapshot === series[0] ? { ...snapshot, flow: snapshot.value } : snapshot;
    if (snapshot !== series.at(-1) || currentAccountIds.has(snapshot.accountId)) return adjusted;
    const flow = new Big(adjusted.flow).minus(adjusted.value).toFixed();
    return { ...adjusted, value: ZERO_AMOUNT, flow };
  });
}

/** Snapshots hold whole cents, so an integer sum is exact, and much faster than big.js. */
function sumField(
  snapshots: Iterable<AccountSnapshot>,
  field: 'value' | 'flow',
  toCurrency: string,
  rates: ExchangeRates,
): Decimal {
  let centCount = 0;
  for (const { currency, [field]: amount } of snapshots) {
    const converted =
      currency === toCurrency ? amount : convertAmount(amount, currency, toCurrency, rates);
    centCount += Math.round(Number(converted) * 100);
  }
  return (centCount / 100).toFixed(2);
}

/** Returns a lookup of the latest item on or before a date. Call it with ascending dates. */
function createDateCursor<Item extends { readonly date: IsoDate }>(
  items: readonly Item[],
): (date: IsoDate) => Item | undefined {
  let nextIndex = 0;
  return (date) => {
    for (let item = items[nextIndex]; item && item.date <= date; item = items[nextIndex]) {
      nextIndex++;
    }
    return items[nextIndex - 1];
  };
}

/**
 * Returns a lookup of a date's rates. Call it with ascending dates. It covers only the currencies
 * of `currentRates`, so that the past omits what the total omits.
 */
export function createRateCursor(
  pastRates: readonly DatedRate[],
  currentRates: ExchangeRates,
): (date: IsoDate) => ExchangeRates {
  const cursors = Object.entries(currentRates).map(([currency, currentRate]) => {
    const series = pastRates.filter((rate) => rate.currency === currency);
    const oldestRate = series[0]?.unitsPerUsd ?? currentRate;
    return { currency, oldestRate, getRateOn: createDateCursor(series) };
  });
  return (date) =>
    Object.fromEntries(
      cursors.map(({ currency, oldestRate, getRateOn }) => [
        currency,
        getRateOn(date)?.unitsPerUsd ?? oldestRate,
      ]),
    );
}
