import { DAY_MS, MINUTE_MS, SECOND_MS } from '@tickpane/core';

import { getTradingDayIndex, type Session } from './exchanges';
import type { Listing } from './listings';
import { getRandom, hashText, sampleRandomWalk } from './noise';

const CANDLE_MS = 5 * MINUTE_MS;

// No intraday chart reaches older sessions, and sampling them coarsely keeps long charts fast.
const RECENT_SESSION_AGE_MS = 14 * DAY_MS;
const OLD_SESSION_CANDLE_COUNT = 10;

/** Listings trade at their reference price on this date. */
const REFERENCE_DATE = '2027-01-04';

/** The share of a day's variance that falls between one close and the next opening. */
const OVERNIGHT_SHARE = 0.15;

const TREND_HORIZON_DAYS = 2500;
const DAILY_TREND = 0.0005;

/** In the gateway's wire format: `timestamp` is in Unix seconds. */
export interface Candle {
  readonly timestamp: number;
  readonly open: number;
  readonly high: number;
  readonly low: number;
  readonly close: number;
  readonly volume: number;
}

/** The price at an epoch-millisecond `time` within `session`. */
export type PricePath = (session: Session, time: number) => number;

export function createPricePath(listing: Listing): PricePath {
  const referenceDay = getTradingDayIndex(listing.exchange, REFERENCE_DATE);
  const hasTrend = listing.factors.every(({ volatility }) => volatility > 0);

  function getLogPrice(tradingDay: number): number {
    // The trend levels off, so that prices stay plausible on any date.
    const trendDays = Math.tanh((tradingDay - referenceDay) / TREND_HORIZON_DAYS);
    return listing.factors.reduce(
      (sum, { seed, volatility }) => sum + volatility * sampleRandomWalk(seed, tradingDay),
      hasTrend ? trendDays * TREND_HORIZON_DAYS * DAILY_TREND : 0,
    );
  }

  const referenceLogPrice = getLogPrice(referenceDay);
  return (session, time) => {
    const progress = (time - session.open) / (session.close - session.open);
    const dayFraction = OVERNIGHT_SHARE + (1 - OVERNIGHT_SHARE) * progress;
    const tradingDay = getTradingDayIndex(listing.exchange, session.date) + dayFraction;
    return listing.referencePrice * Math.exp(getLogPrice(tradingDay) - referenceLogPrice);
  };
}

/** The shortest candles of `session` up to `now`. Every longer candle is merged from these. */
export function buildCandles(
  listing: Listing,
  getPrice: PricePath,
  session: Session,
  now: number,
): Candle[] {
  const seed = hashText(listing.symbol);
  const endTime = Math.min(now, session.close);
  const isRecent = now - session.close < RECENT_SESSION_AGE_MS;
  const candleMs = isRecent ? CANDLE_MS : (session.close - session.open) / OLD_SESSION_CANDLE_COUNT;
  const candleCount = Math.max(Math.ceil((endTime - session.open) / candleMs), 1);
  let close = getPrice(session, session.open);

  return Array.from({ length: candleCount }, (_, index) => {
    const startTime = session.open + index * candleMs;
    const timestamp = startTime / SECOND_MS;
    const open = close;
    close = getPrice(session, Math.min(startTime + candleMs, endTime));
    const maxWick = Math.abs(close - open) * 0.4 + open * 0.0002;
    const progress = (startTime - session.open) / (session.close - session.open);
    // Trading is heaviest at the opening and the close.
    const activity = (0.5 + 6 * (progress - 0.5) ** 2) * (0.5 + getRandom(seed + 2, timestamp));
    const dayActivity = 0.6 + getRandom(seed + 3, session.open / SECOND_MS) ** 3 * 1.6;
    const volumeShare = (activity * dayActivity * candleMs) / (session.close - session.open);
    return {
      timestamp,
      open,
      high: Math.max(open, close) + maxWick * getRandom(seed, timestamp),
      low: Math.min(open, close) - maxWick * getRandom(seed + 1, timestamp),
      close,
      volume: Math.round(getTypicalDailyVolume(listing) * volumeShare),
    };
  });
}

/** `candles` must not be empty. */
export function mergeCandles(candles: readonly Candle[]): Candle {
  return candles.reduce((merged, candle) => ({
    ...merged,
    high: Math.max(merged.high, candle.high),
    low: Math.min(merged.low, candle.low),
    close: candle.close,
    volume: merged.volume + candle.volume,
  }));
}

function getTypicalDailyVolume({ quoteType, shareCount, referencePrice }: Listing): number {
  if (quoteType === 'CURRENCY') return 0;
  if (quoteType === 'INDEX') return 2e9;
  return shareCount === null ? 8e9 / referencePrice : shareCount * 0.004;
}
