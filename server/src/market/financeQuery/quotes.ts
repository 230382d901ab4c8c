import {
  buildSparkline,
  encodeSparkline,
  splitIntoChunks,
  toInstant,
  type MarketState,
} from '@tickpane/core';
import * as v from 'valibot';

import type { Clock } from '../../clock';
import { NEW_YORK_TIME_ZONE } from '../calendar';
import type { MarketData, ProviderQuote } from '../marketData';
import type { RequestGateway } from './client';
import { isUsListing } from './exchanges';
import {
  defineRows,
  MetaSchema,
  PositiveNumberField,
  QuoteRowSchema,
  type QuoteRow,
} from './fields';
import { createDelayLookup } from './quoteDetail';

// The vendor refuses larger batches, and the gateway does not split them.
const QUOTES_BATCH_SIZE = 50;
const SPARK_BATCH_SIZE = 20;

const MARKET_STATES = new Map<string | null, MarketState>([
  ['PRE', 'pre'],
  ['REGULAR', 'open'],
  ['POST', 'post'],
]);

const QuotesReplySchema = v.object({
  quotes: defineRows(QuoteRowSchema),
  errors: defineRows(v.object({ symbol: v.string(), message: v.string() })),
});

const SparkSchema = v.object({
  symbol: v.string(),
  meta: MetaSchema,
  closes: defineRows(PositiveNumberField),
});
type Spark = v.InferOutput<typeof SparkSchema>;

const SparkReplySchema = v.object({ sparks: defineRows(SparkSchema) });

/** `/quotes` has the names and market state; `/spark` has the trade time and intraday prices. */
export function createQuoteFetcher(
  requestGateway: RequestGateway,
  clock: Clock,
): MarketData['fetchQuotes'] {
  const fetchIsDelayed = createDelayLookup(requestGateway);

  async function requestInBatches<Body>(
    schema: v.GenericSchema<unknown, Body>,
    route: string,
    batches: string[][],
    query?: Record<string, string>,
  ): Promise<Body[]> {
    const replies = await Promise.all(
      batches.map((batch) => requestGateway(schema, [route], { ...query, symbols: batch.join() })),
    );
    return replies.filter((reply) => reply !== null);
  }

  return async (symbols) => {
    const [quoteReplies, sparkReplies] = await Promise.all([
      requestInBatches(QuotesReplySchema, 'quotes', splitIntoChunks(symbols, QUOTES_BATCH_SIZE)),
      requestInBatches(SparkReplySchema, 'spark', splitIntoChunks(symbols, SPARK_BATCH_SIZE), {
        range: '1d',
        interval: '5m',
      }),
    ]);
    const sparks = new Map(
      sparkReplies.flatMap((reply) => reply.sparks).map((spark) => [spark.symbol, spark]),
    );

    const quotes = new Map<string, ProviderQuote | null>();
    // An outage also arrives as a 200 with `errors`, and only the message tells the two apart.
    for (const { symbol, message } of quoteReplies.flatMap((reply) => reply.errors)) {
      if (message.startsWith('Symbol not found')) quotes.set(symbol, null);
    }

    async function addQuote(row: QuoteRow): Promise<void> {
      const quote = convertQuote(row, sparks.get(row.symbol), clock.now());
      if (quote) quotes.set(row.symbol, { ...quote, delayed: await fetchIsDelayed(row) });
      else if (row.regularMarketPrice === null) quotes.set(row.symbol, null);
    }
    await Promise.all(quoteReplies.flatMap((reply) => reply.quotes).map(addQuote));
    return quotes;
  };
}

/** Null unless one reply has both a price and its time. */
function convertQuote(
  row: QuoteRow,
  spark: Spark | undefined,
  now: number,
): Omit<ProviderQuote, 'delayed'> | null {
  const hasSparkTrade = spark?.meta.regularMarketPrice && spark.meta.regularMarketTime;
  const { regularMarketPrice, regularMarketTime } = hasSparkTrade ? spark.meta : row;
  if (regularMarketPrice === null || regularMarketTime === null) return null;

  const prevClose = spark?.meta.previousClose ?? row.regularMarketPreviousClose;
  const timeZone = spark?.meta.exchangeTimezoneName ?? null;
  const isUs = isUsListing(row, timeZone);
  const baseline = prevClose === null ? null : Number(prevClose);
  return {
    symbol: row.symbol,
    name: row.longName ?? row.shortName ?? row.symbol,
    currency: row.currency,
    last: regularMarketPrice,
    prevClose,
    dayLow: row.regularMarketDayLow,
    dayHigh: row.regularMarketDayHigh,
    // Caches keep the newer of two quotes, so a future time would block every later one.
    asOf: toInstant(Math.min(regularMarketTime, now)),
    marketState: MARKET_STATES.get(row.marketState) ?? 'closed',
    sparkline: encodeSparkline(buildSparkline(spark?.closes ?? [], baseline)),
    timeZone: timeZone ?? (isUs ? NEW_YORK_TIME_ZONE : 'UTC'),
    isUsListing: isUs,
  };
}
