import { DAY_MS, HOUR_MS, type IsoDate } from '@tickpane/core';
import {
  createExchangeCalendar,
  getExchangeDate,
  NEW_YORK_TIME_ZONE,
} from '@tickpane/server/market/calendar';
import { addDays, isWeekend } from '@tickpane/server/market/holidays';
import { DateTime } from 'luxon';

export interface Exchange {
  readonly timeZone: string;
  readonly currency: string;
  readonly delayMinutes: number;
  /** Local opening and closing hours. US exchanges omit them and follow the real calendar. */
  readonly hours?: readonly [open: number, close: number];
  readonly tradesOnWeekends?: boolean;
}

/** Times are epoch milliseconds. */
export interface Session {
  readonly date: IsoDate;
  readonly open: number;
  readonly close: number;
}

const US_EXCHANGE = { timeZone: NEW_YORK_TIME_ZONE, currency: 'USD', delayMinutes: 0 };

/** By the vendor's exchange code. */
export const EXCHANGES = {
  NMS: US_EXCHANGE,
  NYQ: US_EXCHANGE,
  PCX: US_EXCHANGE,
  SNP: US_EXCHANGE,
  CMX: { ...US_EXCHANGE, delayMinutes: 10, hours: [0, 17] },
  CCC: { ...US_EXCHANGE, timeZone: 'UTC', hours: [0, 24], tradesOnWeekends: true },
  CCY: { ...US_EXCHANGE, timeZone: 'Europe/London', hours: [0, 24] },
  ASX: { timeZone: 'Australia/Sydney', currency: 'AUD', delayMinutes: 20, hours: [10, 16] },
  FGI: { timeZone: 'Europe/London', currency: 'GBP', delayMinutes: 15, hours: [8, 16.5] },
  GER: { timeZone: 'Europe/Berlin', currency: 'EUR', delayMinutes: 15, hours: [9, 17.5] },
  HKG: { timeZone: 'Asia/Hong_Kong', currency: 'HKD', delayMinutes: 15, hours: [9.5, 16] },
  JPX: { timeZone: 'Asia/Tokyo', currency: 'JPY', delayMinutes: 20, hours: [9, 15.5] },
  KSC: { timeZone: 'Asia/Seoul', currency: 'KRW', delayMinutes: 20, hours: [9, 15.5] },
  LSE: { timeZone: 'Europe/London', currency: 'GBp', delayMinutes: 15, hours: [8, 16.5] },
  NSI: { timeZone: 'Asia/Kolkata', currency: 'INR', delayMinutes: 15, hours: [9.25, 15.5] },
  PAR: { timeZone: 'Europe/Paris', currency: 'EUR', delayMinutes: 15, hours: [9, 17.5] },
  SHH: { timeZone: 'Asia/Shanghai', currency: 'CNY', delayMinutes: 15, hours: [9.5, 15] },
  TOR: { timeZone: 'America/Toronto', currency: 'CAD', delayMinutes: 15, hours: [9.5, 16] },
} satisfies Record<string, Exchange>;
export type ExchangeCode = keyof typeof EXCHANGES;

const VENDOR_STATES = { pre: 'PRE', open: 'REGULAR', post: 'POST', closed: 'CLOSED' };

export const usCalendar = createExchangeCalendar([]);

export function getSession(exchange: Exchange, date: IsoDate): Session | null {
  if (!exchange.hours) {
    const session = usCalendar.getSession(date);
    return session && { date, open: Date.parse(session.open), close: Date.parse(session.close) };
  }
  if (isWeekend(date) && !exchange.tradesOnWeekends) return null;
  const midnight = DateTime.fromISO(date, { zone: exchange.timeZone }).toMillis();
  const [openHour, closeHour] = exchange.hours;
  return { date, open: midnight + openHour * HOUR_MS, close: midnight + closeHour * HOUR_MS };
}

/** The session in progress, or else the last one that opened. */
export function getLatestSession(exchange: Exchange, now: number): Session {
  for (let date = getExchangeDate(now, exchange.timeZone); ; date = addDays(date, -1)) {
    const session = getSession(exchange, date);
    if (session && session.open <= now) return session;
  }
}

export function getVendorMarketState(exchange: Exchange, now: number): string {
  if (!exchange.hours) return VENDOR_STATES[usCalendar.getState(now)];
  return VENDOR_STATES[now < getLatestSession(exchange, now).close ? 'open' : 'closed'];
}

/** Counts days from Monday 1970-01-05, skipping the weekends on which `exchange` is closed. */
export function getTradingDayIndex(exchange: Exchange, date: IsoDate): number {
  const dayIndex = Date.parse(date) / DAY_MS - 4;
  return exchange.tradesOnWeekends ? dayIndex : dayIndex - 2 * Math.floor(dayIndex / 7);
}
