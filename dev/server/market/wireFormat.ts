import { isPence, SECOND_MS } from '@tickpane/core';

import { buildChartCandles, listSessions } from './charts';
import { getLatestSession, getVendorMarketState, usCalendar } from './exchanges';
import { getRandom, hashText } from './noise';
import { mergeCandles } from './priceModel';
import { roundPrice, type Snapshot } from './simulation';

// These builders fill only the fields that the real gateway fills on each route.

export function buildBatchQuote(snapshot: Snapshot): object {
  const { listing, last } = snapshot;
  const day = mergeCandles(buildChartCandles(snapshot, '1d', '1d'));
  const majorUnitPrice = isPence(listing.currency) ? last / 100 : last;
  return {
    symbol: listing.symbol,
    shortName: listing.name,
    longName: listing.name,
    currency: listing.currency,
    exchange: listing.exchangeCode,
    quoteType: listing.quoteType,
    marketState: getVendorMarketState(listing.exchange, snapshot.now),
    marketCap: listing.shareCount && Math.round(listing.shareCount * majorUnitPrice),
    regularMarketPrice: last,
    regularMarketPreviousClose: snapshot.prevClose,
    regularMarketOpen: day.open,
    regularMarketDayHigh: day.high,
    regularMarketDayLow: day.low,
    regularMarketVolume: day.volume,
    regularMarketTime: null,
  };
}

export function buildSingleQuote(snapshot: Snapshot): object {
  const { exchange } = snapshot.listing;
  const year = mergeCandles(buildChartCandles(snapshot, '1y', '1d'));
  return {
    ...buildBatchQuote(snapshot),
    regularMarketTime: toUnixSeconds(snapshot.tradeTime),
    fiftyTwoWeekHigh: year.high,
    fiftyTwoWeekLow: year.low,
    exchangeDataDelayedBy: exchange.delayMinutes,
    timeZoneFullName: exchange.timeZone,
    preMarketPrice: {},
    postMarketPrice: {},
    ...buildExtendedHours(snapshot),
  };
}

export function buildSpark(snapshot: Snapshot): object {
  const candles = buildChartCandles(snapshot, '1d', '5m');
  return {
    symbol: snapshot.listing.symbol,
    meta: buildMeta(snapshot, '1d'),
    timestamps: candles.map((candle) => candle.timestamp),
    closes: candles.map((candle) => candle.close),
  };
}

export function buildChart(snapshot: Snapshot, range: string, interval: string): object {
  return {
    symbol: snapshot.listing.symbol,
    range,
    interval,
    meta: buildMeta(snapshot, range),
    candles: buildChartCandles(snapshot, range, interval),
  };
}

export function toUnixSeconds(epochMs: number): number {
  return Math.floor(epochMs / SECOND_MS);
}

function buildMeta(snapshot: Snapshot, range: string): object {
  const { listing, prevClose } = snapshot;
  return {
    currency: listing.currency,
    exchangeName: listing.exchangeCode,
    exchangeTimezoneName: listing.exchange.timeZone,
    instrumentType: listing.quoteType,
    regularMarketPrice: snapshot.last,
    regularMarketTime: toUnixSeconds(snapshot.tradeTime),
    previousClose: range.endsWith('d') ? prevClose : null,
    chartPreviousClose: range === '1d' ? prevClose : getCloseBeforeRange(snapshot, range),
  };
}

function getCloseBeforeRange(snapshot: Snapshot, range: string): number {
  const [firstSession = snapshot.session] = listSessions(snapshot, range);
  const session = getLatestSession(snapshot.listing.exchange, firstSession.open - 1);
  return roundPrice(snapshot.listing, snapshot.getPrice(session, session.close));
}

function buildExtendedHours({ listing, now, last, extended }: Snapshot): object {
  const state = usCalendar.getState(now);
  if (listing.exchange.hours || listing.quoteType === 'INDEX' || state === 'open') return {};

  const postClose = Date.parse(usCalendar.getLatestSession(now).postClose);
  const time = toUnixSeconds(state === 'pre' ? now : Math.min(now, postClose));
  const drift = (getRandom(hashText(listing.symbol), Math.floor(time / 600)) - 0.5) / 100;
  const price = extended ?? roundPrice(listing, last * (1 + drift));
  const prefix = state === 'pre' ? 'pre' : 'post';
  return { [`${prefix}MarketPrice`]: price, [`${prefix}MarketTime`]: time };
}
