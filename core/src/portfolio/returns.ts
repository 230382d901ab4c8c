import { Big } from 'big.js';

import { computeChangePercent, roundDecimal, sumDecimals, type Decimal } from '../decimal';
import type { IsoDate } from '../time';
import { roundMoney } from './money';
import type { HistoryPoint, Performance, PerformanceRange, Portfolio } from './schemas';

export type ValuePoint = Pick<HistoryPoint, 'date' | 'value' | 'flow'>;

/** The return net of deposits, as a fraction. The first point's `flow` is ignored. */
export function timeWeightedReturn(points: readonly ValuePoint[]): number {
  return computeCumulativeReturns(points).at(-1) ?? 0;
}

/** The time-weighted return from the first point to each point, as fractions. */
export function computeCumulativeReturns(points: readonly ValuePoint[]): number[] {
  let growth = 1;
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (previous) growth *= computeGrowthFactor(previous, point);
    return growth - 1;
  });
}

/** Removes floating-point noise first, so that an exact half rounds away from zero. */
export function toPercent(fraction: number): Decimal {
  return roundDecimal((fraction * 100).toFixed(9), 2);
}

/** The history points that `range` covers, starting with the one that it is measured from. */
export function getRangeHistory(
  { history, performance }: Pick<Portfolio, 'history' | 'performance'>,
  range: PerformanceRange,
): HistoryPoint[] {
  return performance ? history.filter(({ date }) => date >= performance[range].startDate) : [];
}

export function computePerformance(history: readonly HistoryPoint[]): Portfolio['performance'] {
  const [first] = history;
  const last = history.at(-1);
  if (!first || !last) return null;

  const measureSince = (date: IsoDate): Performance => {
    const laterPoints = history.filter((point) => point.date > date && point !== first);
    const start = history.at(-laterPoints.length - 1) ?? first;
    const deposits = sumDecimals(laterPoints.map(({ flow }) => flow).filter(Number));
    const returnFraction = timeWeightedReturn([start, ...laterPoints]);
    const hasReturn = laterPoints.length > 0;
    return {
      startDate: start.date,
      isPartial: start.date > date,
      startValue: start.value,
      deposits: roundMoney(deposits),
      gain: roundMoney(new Big(last.value).minus(start.value).minus(deposits)),
      returnPct: hasReturn ? toPercent(returnFraction) : null,
      benchmarkPct:
        hasReturn && last.benchmark ? computeChangePercent(last.benchmark, start.benchmark) : null,
    };
  };
  return {
    '1M': measureSince(subtractMonths(last.date, 1)),
    '3M': measureSince(subtractMonths(last.date, 3)),
    '1Y': measureSince(subtractMonths(last.date, 12)),
    All: measureSince(first.date),
  };
}

/** Money in counts from the start of the period, and money out at its end. */
function computeGrowthFactor(previous: ValuePoint, point: ValuePoint): number {
  const flow = Number(point.flow);
  const startValue = Number(flow > 0 ? new Big(previous.value).plus(point.flow) : previous.value);
  const endValue = Number(flow < 0 ? new Big(point.value).minus(point.flow) : point.value);
  // A return on zero or negative capital is undefined, so such a period is neutral.
  return startValue > 0 && endValue >= 0 ? endValue / startValue : 1;
}

/** Clamps to the end of a shorter month: one month before March 31 is February 28. */
function subtractMonths(date: IsoDate, monthCount: number): IsoDate {
  const result = new Date(date);
  const dayOfMonth = result.getUTCDate();
  result.setUTCMonth(result.getUTCMonth() - monthCount);
  if (result.getUTCDate() !== dayOfMonth) result.setUTCDate(0);
  return result.toISOString().slice(0, 10);
}
