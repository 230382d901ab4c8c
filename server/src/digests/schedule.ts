import { HOUR_MS, MINUTE_MS, type Digest, type TradingSession } from '@tickpane/core';

import type { ExchangeCalendar } from '../market/calendar';

type SessionPhase = 'morning' | 'midday' | 'afternoon' | 'close';

/** The point in a trading session that a digest describes. */
export interface SessionMoment {
  readonly now: number;
  readonly session: TradingSession;
  readonly previousSession: TradingSession;
  readonly phase: SessionPhase;
}

const MIDDAY_OFFSET_MS = 2.5 * HOUR_MS;
const AFTERNOON_OFFSET_MS = 4 * HOUR_MS;

/** Closing prices take this long to reach a delayed feed. */
const CLOSE_DELAY_MS = 15 * MINUTE_MS;

export function getSessionMoment(calendar: ExchangeCalendar, now: number): SessionMoment {
  const session = calendar.getLatestSession(now);
  const previousSession = calendar.getLatestSession(Date.parse(session.open) - 1);
  return { now, session, previousSession, phase: getPhase(session, now) };
}

/** The latest close. A Portfolio Digest written before it is out of date. */
export function getPortfolioDueTime({ session, previousSession, phase }: SessionMoment): number {
  return Date.parse((phase === 'close' ? session : previousSession).close) + CLOSE_DELAY_MS;
}

/** The latest midday or close. A Market Digest written before it is out of date. */
export function getMarketDueTime(moment: SessionMoment): number {
  const isPastMidday = moment.phase === 'midday' || moment.phase === 'afternoon';
  return isPastMidday
    ? Date.parse(moment.session.open) + MIDDAY_OFFSET_MS
    : getPortfolioDueTime(moment);
}

export function getMarketDigestId({ session, phase }: SessionMoment): string {
  return `market-${session.date}-${phase === 'afternoon' ? 'midday' : phase}`;
}

export function isWrittenSince(digest: Digest | null, dueTime: number): boolean {
  return digest !== null && Date.parse(digest.generatedAt) >= dueTime;
}

function getPhase(session: TradingSession, now: number): SessionPhase {
  if (now >= Date.parse(session.close) + CLOSE_DELAY_MS) return 'close';
  const elapsedMs = now - Date.parse(session.open);
  if (elapsedMs >= AFTERNOON_OFFSET_MS) return 'afternoon';
  return elapsedMs >= MIDDAY_OFFSET_MS ? 'midday' : 'morning';
}
