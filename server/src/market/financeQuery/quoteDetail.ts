import {
  computeChangePercent,
  DAY_MS,
  MINUTE_MS,
  toInstant,
  type QuoteDetail,
} from '@tickpane/core';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';

import type { RequestGateway } from './client';
import { getExchangeName, isUsListing } from './exchanges';
import {
  defineOptional,
  PositiveNumberField,
  PriceField,
  QuoteRowSchema,
  TimeField,
  type QuoteRow,
} from './fields';

const MAX_EXCHANGE_COUNT = 500;
const DELAY_RETRY_MS = 5 * MINUTE_MS;

const SingleQuoteSchema = v.object({
  ...QuoteRowSchema.entries,
  regularMarketOpen: defineOptional(PriceField),
  regularMarketVolume: defineOptional(PositiveNumberField),
  marketCap: defineOptional(PriceField),
  fiftyTwoWeekLow: defineOptional(PriceField),
  fiftyTwoWeekHigh: defineOptional(PriceField),
  exchangeDataDelayedBy: defineOptional(v.number()),
  preMarketPrice: defineOptional(PriceField),
  preMarketTime: defineOptional(TimeField),
  postMarketPrice: defineOptional(PriceField),
  postMarketTime: defineOptional(TimeField),
});
type SingleQuote = v.InferOutput<typeof SingleQuoteSchema>;

export async function fetchQuoteDetail(
  requestGateway: RequestGateway,
  symbol: string,
): Promise<QuoteDetail | null> {
  const quote = await requestGateway(SingleQuoteSchema, ['quote', symbol]);
  if (!quote?.regularMarketPrice) return null;
  return {
    symbol,
    exchange: getExchangeName(quote.exchange, quote.exchangeName),
    open: quote.regularMarketOpen,
    yearLow: quote.fiftyTwoWeekLow,
    yearHigh: quote.fiftyTwoWeekHigh,
    volume: quote.regularMarketVolume,
    marketCap: quote.marketCap,
    extendedHours: getExtendedHours(quote),
  };
}

/** Only the single-quote route states the delay, so it is called once a day for each exchange. */
export function createDelayLookup(
  requestGateway: RequestGateway,
): (row: QuoteRow) => Promise<boolean> {
  const delays = new LRUCache<string, boolean, QuoteRow>({
    max: MAX_EXCHANGE_COUNT,
    ttl: DAY_MS,
    async fetchMethod(_exchange, _staleValue, { context: row, options }) {
      const quote = await requestGateway(SingleQuoteSchema, ['quote', row.symbol]).catch(
        () => null,
      );
      if (!quote) options.ttl = DELAY_RETRY_MS;
      const delayMinutes = quote?.exchangeDataDelayedBy ?? null;
      return delayMinutes === null ? !isUsListing(row, null) : delayMinutes > 0;
    },
  });
  return (row) => delays.forceFetch(row.exchange ?? '', { context: row });
}

function getExtendedHours(quote: SingleQuote): QuoteDetail['extendedHours'] {
  const state = quote.marketState === 'PRE' ? 'pre' : 'post';
  const price = quote[`${state}MarketPrice`];
  const time = quote[`${state}MarketTime`];
  const isSuperseded = time !== null && time < (quote.regularMarketTime ?? 0);
  if (price === null || quote.marketState === 'REGULAR' || isSuperseded) return null;
  return {
    state,
    price,
    changePct: computeChangePercent(price, quote.regularMarketPrice),
    asOf: time === null ? null : toInstant(time),
  };
}
