import {
  formatClockTime,
  formatDate,
  formatMonth,
  formatMonthDay,
  formatWeekday,
  getLocalIsoDate,
  HOUR_MS,
  toInstant,
  type Bar,
  type BarSeries,
  type IsoDate,
  type TimeContext,
} from '@tickpane/core';

const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 16;

export interface TimeTick {
  readonly index: number;
  readonly label: string;
}

function isIntraday({ range }: BarSeries): boolean {
  return range === '1D' || range === '5D';
}

/** The exchange's date of `bar`. */
export function getBarDate(series: BarSeries, bar: Bar): IsoDate {
  // A bar stamped at local midnight would land on the day before across a daylight-saving change.
  const barTime = Date.parse(bar.t);
  const marginMs = !isIntraday(series) && barTime % HOUR_MS === 0 ? HOUR_MS : 0;
  const exchangeTime = { now: barTime, getUtcOffsetMinutes: () => series.utcOffsetMinutes };
  return getLocalIsoDate(toInstant(barTime + marginMs), exchangeTime);
}

/** Intraday bars are in the reader's time zone, like every other clock time in the app. */
export function formatBarTime(series: BarSeries, bar: Bar, time: TimeContext): string {
  if (!isIntraday(series)) return formatDate(getBarDate(series, bar));
  return `${formatWeekday(getLocalIsoDate(bar.t, time))} ${formatClockTime(bar.t, time)}`;
}

/** Marks the bars that start an hour, day, month or year. */
export function listTimeTicks(series: BarSeries, time: TimeContext, barWidth: number): TimeTick[] {
  const labels = series.bars.map((bar) => formatPeriod(series, bar, time));
  // Ranges labeled by day start with a whole period. The others start partway through one.
  const isFirstPeriodWhole = series.range === '5D' || series.range === '1M';
  return selectTimeTicks(labels, barWidth, isFirstPeriodWhole);
}

/** `labels` names each bar's period. Selects as many period starts as fit without crowding. */
export function selectTimeTicks(
  labels: readonly string[],
  barWidth: number,
  isFirstPeriodWhole: boolean,
): TimeTick[] {
  const periodStarts = labels
    .map((label, index) => ({ index, label }))
    .filter(({ index, label }) => (index === 0 ? isFirstPeriodWhole : label !== labels[index - 1]));

  const labelLength = Math.max(...labels.map((label) => label.length));
  const minIndexGap = (labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP) / barWidth;
  for (let stride = 1; ; stride++) {
    const ticks = periodStarts.filter((_tick, position) => position % stride === 0);
    const hasOverlap = ticks.some(
      (tick, position) => tick.index - (ticks[position - 1]?.index ?? -Infinity) < minIndexGap,
    );
    if (!hasOverlap) return ticks;
  }
}

function formatPeriod(series: BarSeries, bar: Bar, time: TimeContext): string {
  const date = getBarDate(series, bar);
  switch (series.range) {
    case '1D':
      return formatClockTime(bar.t, time).replace(/:\d+/, '');
    case '5D':
      return formatWeekday(date);
    case '1M':
      return formatMonthDay(date);
    case '6M':
    case '1Y':
      return formatMonth(date);
    case '5Y':
      return date.slice(0, 4);
  }
}
