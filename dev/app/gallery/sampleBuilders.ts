import {
  buildSparkline,
  computeChangePercent,
  DAY_MS,
  encodeSparkline,
  MINUTE_MS,
  roundMoney,
  toInstant,
  type AllocationEntry,
  type HistoryPoint,
  type NewsItem,
  type Quote,
  type TimeContext,
} from '@tickpane/core';

import { buildQuote, MARKET_OPEN_INSTANT } from '../../../test/fixtures/market';
import { buildAllocationEntry } from '../../../test/fixtures/portfolio';

/** Wednesday, 11:00 in New York. */
export const SAMPLE_TIME: TimeContext = {
  now: Date.parse(MARKET_OPEN_INSTANT),
  getUtcOffsetMinutes: () => -300,
};

type QuoteRow = [
  symbol: string,
  name: string,
  last: string,
  prevClose: string,
  overrides?: Partial<Quote>,
];
type HoldingRow = [symbol: string, name: string, value: number, dayGain: number];
type NewsRow = [symbol: string, source: string, title: string];

export function buildSampleQuotes(rows: readonly QuoteRow[]): Record<string, Quote> {
  const quotes = rows.map(([symbol, name, last, prevClose, overrides], index) => {
    const prices = buildRandomWalk(Number(prevClose), Number(last), 40, 0.006, index + rows.length);
    return buildQuote({
      symbol,
      name,
      last,
      prevClose,
      changePct: computeChangePercent(last, prevClose),
      dayLow: Math.min(...prices).toFixed(10),
      dayHigh: Math.max(...prices).toFixed(10),
      sparkline: encodeSparkline(buildSparkline(prices, Number(prevClose))),
      ...overrides,
    });
  });
  return Object.fromEntries(quotes.map((quote) => [quote.symbol, quote]));
}

export function buildSampleAllocation(rows: readonly HoldingRow[]): AllocationEntry[] {
  const total = rows.reduce((sum, [, , value]) => sum + value, 0);
  return rows.map(([symbol, name, value, dayGain]) =>
    buildAllocationEntry({
      symbol,
      name,
      marketValue: roundMoney(value),
      percent: roundMoney((100 * value) / total),
      dayGain: roundMoney(dayGain),
      dayGainPct: roundMoney((100 * dayGain) / (value - dayGain)),
    }),
  );
}

export function buildSampleHistory(
  startValue: number,
  endValue: number,
  dayCount: number,
): HistoryPoint[] {
  return buildRandomWalk(startValue, endValue, dayCount, 0.017, 7).map((value, index) => ({
    date: toInstant(SAMPLE_TIME.now - (dayCount - 1 - index) * DAY_MS).slice(0, 10),
    value: roundMoney(value),
    flow: '0.00',
    benchmark: null,
  }));
}

export function buildSampleNews(rows: readonly NewsRow[]): NewsItem[] {
  return rows.map(([symbol, source, title], index) => ({
    id: title,
    symbol,
    source,
    title,
    url: `https://news.example/${index}`,
    publishedAt: toInstant(SAMPLE_TIME.now - (8 + 23 * index) * MINUTE_MS),
  }));
}

/** A seeded path from `start` to `end`, with steps of up to half of `volatility` times `start`. */
function buildRandomWalk(
  start: number,
  end: number,
  pointCount: number,
  volatility: number,
  seed: number,
): number[] {
  let state = seed * 7919;
  let offset = 0;
  const offsets = Array.from({ length: pointCount }, () => {
    state = (state * 48271) % 2147483647;
    offset += (state / 2147483647 - 0.5) * volatility * start;
    return offset;
  });
  return offsets.map(
    (value, index) => start + value + ((end - start - offset) * index) / (pointCount - 1),
  );
}
