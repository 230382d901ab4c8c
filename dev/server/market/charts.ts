import { DAY_MS, splitIntoChunks } from '@tickpane/core';
import { addDays } from '@tickpane/server/market/holidays';
import { groups } from 'd3-array';

import { getSession, type Session } from './exchanges';
import { buildCandles, mergeCandles, type Candle } from './priceModel';
import { roundPrice, type Snapshot } from './simulation';

const CALENDAR_DAY_COUNTS: Record<string, number> = {
  '1mo': 31,
  '6mo': 183,
  '1y': 365,
  '5y': 1826,
};

/** Longer than any run of closed days plus five sessions. */
const SHORT_RANGE_DAY_COUNT = 14;

/** Above this price a 32-bit float cannot hold cents. */
const MAX_FLOAT32_PRICE = 2 ** 17;

/** The sessions of the vendor's `range`, oldest first. */
export function listSessions({ listing, session }: Snapshot, range: string): Session[] {
  if (range === '1d') return [session];
  const dayCount = CALENDAR_DAY_COUNTS[range] ?? SHORT_RANGE_DAY_COUNT;
  return Array.from({ length: dayCount }, (_, index) => addDays(session.date, index + 1 - dayCount))
    .flatMap((date) => getSession(listing.exchange, date) ?? [])
    .slice(range === '5d' ? -5 : 0);
}

export function buildChartCandles(snapshot: Snapshot, range: string, interval: string): Candle[] {
  const { listing } = snapshot;
  const sessions = listSessions(snapshot, range);
  // The vendor's 32-bit floats are reproduced, so that the adapter's cleanup is exercised.
  const convertPrice = (price: number): number => {
    const rounded = roundPrice(listing, price);
    return rounded < MAX_FLOAT32_PRICE ? Math.fround(rounded) : rounded;
  };
  return groupCandles(snapshot, sessions, interval)
    .map(mergeCandles)
    .map((candle) => ({
      ...candle,
      open: convertPrice(candle.open),
      high: convertPrice(candle.high),
      low: convertPrice(candle.low),
      close: convertPrice(candle.close),
    }));
}

function groupCandles(snapshot: Snapshot, sessions: Session[], interval: string): Candle[][] {
  const buildSessionCandles = (session: Session): Candle[] =>
    buildCandles(snapshot.listing, snapshot.getPrice, session, snapshot.now);

  if (interval === '1d') return sessions.map(buildSessionCandles);
  if (interval === '1wk') {
    return groups(sessions, getWeekIndex).map(([, week]) => week.flatMap(buildSessionCandles));
  }
  const groupSize = interval === '15m' ? 3 : 1;
  return sessions.flatMap((session) => splitIntoChunks(buildSessionCandles(session), groupSize));
}

/** Weeks start on Monday, and 1970-01-01 was a Thursday. */
function getWeekIndex(session: Session): number {
  return Math.floor((Date.parse(session.date) / DAY_MS + 3) / 7);
}
