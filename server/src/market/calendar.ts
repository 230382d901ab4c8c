import {
  toInstant,
  type IsoDate,
  type MarketState,
  type MarketStatus,
  type TradingSession,
} from '@tickpane/core';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import {
  addDays,
  getYear,
  isEarlyClose,
  isWeekend,
  listHolidays,
  UNSCHEDULED_CLOSURES,
} from './holidays';

export const NEW_YORK_TIME_ZONE = 'America/New_York';

const SCHEDULED_SESSION_COUNT = 5;
const MAX_MEMOIZED_DAYS = 4000;

/** The US market's hours. Every numeric time is in epoch milliseconds. */
export interface ExchangeCalendar {
  /** Null on a weekend or a closure. */
  getSession(date: IsoDate): TradingSession | null;
  /** The session in progress, or else the last one that opened. */
  getLatestSession(now: number): TradingSession;
  getState(now: number): MarketState;
  getNextChange(now: number): number;
  /** `from` itself if the market is open then, otherwise the next opening. */
  getFirstOpenMoment(from: number): number;
  getStatus(now: number): MarketStatus;
}

export function getExchangeDate(epochMs: number, timeZone: string): IsoDate {
  return DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

export function createExchangeCalendar(extraClosures: readonly IsoDate[]): ExchangeCalendar {
  const closures = new Set([...UNSCHEDULED_CLOSURES, ...extraClosures]);
  const days = new LRUCache<IsoDate, { session: TradingSession | null }>({
    max: MAX_MEMOIZED_DAYS,
    memoMethod(date) {
      const isClosed =
        isWeekend(date) || closures.has(date) || listHolidays(getYear(date)).has(date);
      return { session: isClosed ? null : buildSession(date) };
    },
  });

  function getSession(date: IsoDate): TradingSession | null {
    return days.memo(date).session;
  }

  function findSession(
    startDate: IsoDate,
    dayStep: 1 | -1,
    isMatch: (session: TradingSession) => boolean,
  ): TradingSession {
    for (let date = startDate; ; date = addDays(date, dayStep)) {
      const session = getSession(date);
      if (session && isMatch(session)) return session;
    }
  }

  function findSessionEndingAfter(time: number, boundary: 'close' | 'postClose'): TradingSession {
    // New York's date is the UTC date or the day before.
    const startDate = addDays(getUtcDate(time), -1);
    return findSession(startDate, 1, (session) => Date.parse(session[boundary]) > time);
  }

  function getStateAndNextChange(now: number): Pick<MarketStatus, 'state' | 'nextChange'> {
    const { preOpen, open, close, postClose } = findSessionEndingAfter(now, 'postClose');
    if (now < Date.parse(preOpen)) return { state: 'closed', nextChange: preOpen };
    if (now < Date.parse(open)) return { state: 'pre', nextChange: open };
    if (now < Date.parse(close)) return { state: 'open', nextChange: close };
    return { state: 'post', nextChange: postClose };
  }

  function listComingSessions(now: number, count: number): TradingSession[] {
    if (count === 0) return [];
    const session = findSessionEndingAfter(now, 'postClose');
    return [session, ...listComingSessions(Date.parse(session.postClose), count - 1)];
  }

  function findNextHoliday(today: IsoDate): MarketStatus['nextHoliday'] {
    const holidays = [
      ...listHolidays(getYear(today)),
      ...listHolidays(getYear(today) + 1),
      ...[...closures].map((date) => [date, 'Special closure'] as const),
    ].map(([date, name]) => ({ date, name }));
    holidays.sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
    return holidays.find(({ date }) => date >= today) ?? null;
  }

  return {
    getSession,
    getLatestSession: (now) =>
      findSession(getUtcDate(now), -1, (session) => Date.parse(session.open) <= now),
    getState: (now) => getStateAndNextChange(now).state,
    getNextChange: (now) => Date.parse(getStateAndNextChange(now).nextChange),
    getFirstOpenMoment: (from) =>
      Math.max(from, Date.parse(findSessionEndingAfter(from, 'close').open)),
    getStatus(now) {
      const sessions = listComingSessions(now, SCHEDULED_SESSION_COUNT);
      return {
        ...getStateAndNextChange(now),
        fetchedAt: toInstant(now),
        changes: sessions.flatMap(listChanges).filter(({ at }) => Date.parse(at) > now),
        sessions,
        nextHoliday: findNextHoliday(getExchangeDate(now, NEW_YORK_TIME_ZONE)),
      };
    },
  };
}

function getUtcDate(epochMs: number): IsoDate {
  return toInstant(epochMs).slice(0, 10);
}

function buildSession(date: IsoDate): TradingSession {
  const getInstant = (time: string): string =>
    toInstant(DateTime.fromISO(`${date}T${time}`, { zone: NEW_YORK_TIME_ZONE }).toMillis());
  const isEarly = isEarlyClose(date);
  return {
    date,
    preOpen: getInstant('04:00'),
    open: getInstant('09:30'),
    close: getInstant(isEarly ? '13:00' : '16:00'),
    postClose: getInstant(isEarly ? '17:00' : '20:00'),
  };
}

function listChanges(session: TradingSession): MarketStatus['changes'] {
  return [
    { at: session.preOpen, state: 'pre' },
    { at: session.open, state: 'open' },
    { at: session.close, state: 'post' },
    { at: session.postClose, state: 'closed' },
  ];
}
