import {
  computeChangePercent,
  computeCumulativeReturns,
  formatMonth,
  formatMonthDay,
  toPercent,
  type Decimal,
  type HistoryPoint,
  type IsoDate,
} from '@tickpane/core';

export type HistoryMode = 'return' | 'value';

export interface ChartPoint extends HistoryPoint {
  /** Both are measured from the first point of the range. */
  readonly returnPct: Decimal;
  readonly benchmarkPct: Decimal | null;
}

const MAX_POINTS_LABELED_BY_DAY = 45;
const MAX_POINTS_LABELED_BY_MONTH = 270;

export function buildChartPoints(history: readonly HistoryPoint[]): ChartPoint[] {
  const returns = computeCumulativeReturns(history);
  const startLevel = history[0]?.benchmark ?? null;
  return history.map((point, index) => ({
    ...point,
    returnPct: toPercent(returns[index] ?? 0),
    benchmarkPct: point.benchmark && computeChangePercent(point.benchmark, startLevel),
  }));
}

export function isLabeledByDay(points: readonly ChartPoint[]): boolean {
  return points.length <= MAX_POINTS_LABELED_BY_DAY;
}

export function listAxisLabels(points: readonly ChartPoint[]): string[] {
  function formatLabel(date: IsoDate): string {
    if (isLabeledByDay(points)) return formatMonthDay(date);
    if (points.length <= MAX_POINTS_LABELED_BY_MONTH) return formatMonth(date);
    return `${formatMonth(date)} ’${date.slice(2, 4)}`;
  }
  return points.map(({ date }) => formatLabel(date));
}
