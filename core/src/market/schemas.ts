import * as v from 'valibot';

import { DecimalSchema } from '../decimal';
import { InstantSchema, IsoDateSchema } from '../time';

export const MAX_SYMBOLS_PER_REQUEST = 200;
export const MAX_SEARCH_QUERY_LENGTH = 20;

const MarketStateSchema = v.picklist(['open', 'closed', 'pre', 'post']);
export type MarketState = v.InferOutput<typeof MarketStateSchema>;

export const QuoteSchema = v.object({
  symbol: v.string(),
  name: v.string(),
  currency: v.nullable(v.string()),
  last: DecimalSchema,
  prevClose: v.nullable(DecimalSchema),
  changePct: v.nullable(DecimalSchema),
  dayLow: v.nullable(DecimalSchema),
  dayHigh: v.nullable(DecimalSchema),
  asOf: InstantSchema,
  delayed: v.boolean(),
  /** The state of the listing's own market. */
  marketState: MarketStateSchema,
  /** The first moment at which the quote is over 20 minutes old while its market is open. */
  staleAt: v.nullable(InstantSchema),
  /** See `decodeSparkline`. Empty when there are no intraday prices. */
  sparkline: v.string(),
});
export type Quote = v.InferOutput<typeof QuoteSchema>;

export const QuotesResponseSchema = v.object({
  quotes: v.array(QuoteSchema),
  missing: v.array(v.string()),
  /** Present when the gateway failed for every symbol, so `quotes` are the last good ones. */
  isOutage: v.optional(v.literal(true)),
});

/** What Stock Detail shows beyond the quote. */
export const QuoteDetailSchema = v.object({
  symbol: v.string(),
  exchange: v.string(),
  open: v.nullable(DecimalSchema),
  yearLow: v.nullable(DecimalSchema),
  yearHigh: v.nullable(DecimalSchema),
  volume: v.nullable(v.number()),
  marketCap: v.nullable(DecimalSchema),
  /** The latest trade outside regular hours. `changePct` is measured from the regular close. */
  extendedHours: v.nullable(
    v.object({
      state: v.picklist(['pre', 'post']),
      price: DecimalSchema,
      changePct: v.nullable(DecimalSchema),
      asOf: v.nullable(InstantSchema),
    }),
  ),
});
export type QuoteDetail = v.InferOutput<typeof QuoteDetailSchema>;

const SymbolMatchSchema = v.object({
  symbol: v.string(),
  name: v.string(),
  exchange: v.string(),
});
export type SymbolMatch = v.InferOutput<typeof SymbolMatchSchema>;

export const SymbolSearchResponseSchema = v.object({ results: v.array(SymbolMatchSchema) });

export const CHART_RANGES = ['1D', '5D', '1M', '6M', '1Y', '5Y'] as const;
export const ChartRangeSchema = v.picklist(CHART_RANGES);
export type ChartRange = (typeof CHART_RANGES)[number];

const BarSchema = v.object({
  t: InstantSchema,
  o: DecimalSchema,
  h: DecimalSchema,
  l: DecimalSchema,
  c: DecimalSchema,
  v: v.number(),
});
export type Bar = v.InferOutput<typeof BarSchema>;

export const BarSeriesSchema = v.object({
  symbol: v.string(),
  range: ChartRangeSchema,
  /** The close before the first bar, from which the range's change is measured. */
  prevClose: v.nullable(DecimalSchema),
  /** The exchange's UTC offset. */
  utcOffsetMinutes: v.number(),
  bars: v.array(BarSchema),
});
export type BarSeries = v.InferOutput<typeof BarSeriesSchema>;

const TradingSessionSchema = v.object({
  date: IsoDateSchema,
  preOpen: InstantSchema,
  open: InstantSchema,
  close: InstantSchema,
  postClose: InstantSchema,
});
export type TradingSession = v.InferOutput<typeof TradingSessionSchema>;

export const MarketStatusSchema = v.object({
  state: MarketStateSchema,
  nextChange: InstantSchema,
  fetchedAt: InstantSchema,
  /** The coming state changes in order, so that a cached status stays correct for days. */
  changes: v.array(v.object({ at: InstantSchema, state: MarketStateSchema })),
  /** The current or next session, followed by the ones that `changes` covers. */
  sessions: v.array(TradingSessionSchema),
  nextHoliday: v.nullable(v.object({ date: IsoDateSchema, name: v.string() })),
});
export type MarketStatus = v.InferOutput<typeof MarketStatusSchema>;

export const NewsItemSchema = v.object({
  id: v.string(),
  symbol: v.nullable(v.string()),
  title: v.string(),
  source: v.string(),
  url: v.string(),
  publishedAt: InstantSchema,
});
export type NewsItem = v.InferOutput<typeof NewsItemSchema>;

export const NewsResponseSchema = v.object({ news: v.array(NewsItemSchema) });
