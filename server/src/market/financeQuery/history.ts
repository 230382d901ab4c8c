import { toInstant, type BarSeries, type ChartRange } from '@tickpane/core';
import { IANAZone } from 'luxon';
import * as v from 'valibot';

import { getExchangeDate } from '../calendar';
import type { DailyClose, Split } from '../marketData';
import type { RequestGateway } from './client';
import {
  defineOptional,
  defineRows,
  MetaSchema,
  PositiveNumberField,
  PriceField,
  TimeField,
} from './fields';

const CHART_QUERIES: Record<ChartRange, { range: string; interval: string }> = {
  '1D': { range: '1d', interval: '5m' },
  '5D': { range: '5d', interval: '15m' },
  '1M': { range: '1mo', interval: '1d' },
  '6M': { range: '6mo', interval: '1d' },
  '1Y': { range: '1y', interval: '1d' },
  '5Y': { range: '5y', interval: '1wk' },
};

const CandleSchema = v.object({
  timestamp: TimeField,
  open: PriceField,
  high: PriceField,
  low: PriceField,
  close: PriceField,
  volume: defineOptional(PositiveNumberField),
});

const ChartSchema = v.object({
  meta: MetaSchema,
  candles: v.pipe(
    defineRows(CandleSchema),
    v.sortItems((a, b) => a.timestamp - b.timestamp),
  ),
});

const SplitSchema = v.object({
  timestamp: TimeField,
  numerator: PositiveNumberField,
  denominator: PositiveNumberField,
});

const SplitsReplySchema = v.object({
  splits: defineRows(v.object({ symbol: v.string(), splits: defineRows(SplitSchema) })),
});

export async function fetchBars(
  requestGateway: RequestGateway,
  symbol: string,
  range: ChartRange,
): Promise<BarSeries | null> {
  const chart = await requestGateway(ChartSchema, ['chart', symbol], CHART_QUERIES[range]);
  if (!chart) return null;
  const { meta, candles } = chart;
  const timeZone = IANAZone.create(meta.exchangeTimezoneName ?? 'UTC');
  return {
    symbol,
    range,
    prevClose: (range === '1D' ? meta.previousClose : null) ?? meta.chartPreviousClose,
    utcOffsetMinutes: timeZone.offset(candles.at(-1)?.timestamp ?? 0),
    bars: candles.map((candle) => ({
      t: toInstant(candle.timestamp),
      o: candle.open,
      h: candle.high,
      l: candle.low,
      c: candle.close,
      v: Math.round(candle.volume ?? 0),
    })),
  };
}

export async function fetchDailyCloses(
  requestGateway: RequestGateway,
  symbol: string,
): Promise<DailyClose[]> {
  const query = { range: '5y', interval: '1d' };
  const chart = await requestGateway(ChartSchema, ['chart', symbol], query);
  if (!chart) return [];
  const timeZone = chart.meta.exchangeTimezoneName ?? 'UTC';
  // The map keeps the later candle if the vendor sends two for the session in progress.
  const closesByDate = new Map(
    chart.candles.map(({ timestamp, close }) => [getExchangeDate(timestamp, timeZone), close]),
  );
  return [...closesByDate].map(([date, close]) => ({ date, close }));
}

export async function fetchSplits(
  requestGateway: RequestGateway,
  symbol: string,
): Promise<Split[]> {
  const query = { symbols: symbol, range: '1y' };
  const reply = await requestGateway(SplitsReplySchema, ['splits'], query);
  const splits = reply?.splits.find((row) => row.symbol === symbol)?.splits;
  // The reply does not tell an outage from an unknown symbol, and neither means "no splits".
  if (!splits) throw new Error('Gateway route /splits omitted the requested symbol');
  return splits
    .sort((a, b) => a.timestamp - b.timestamp)
    .map(({ timestamp, ...ratio }) => ({ at: toInstant(timestamp), ...ratio }));
}
