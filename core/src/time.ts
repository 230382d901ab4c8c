import * as v from 'valibot';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 timestamp with a UTC offset. */
export type Instant = string;
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

/** A calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;
export const IsoDateSchema = v.pipe(v.string(), v.isoDate());

/** The reader's clock and time zone. Callers pass it in, since core reads neither. */
export interface TimeContext {
  /** Epoch milliseconds. */
  readonly now: number;
  readonly getUtcOffsetMinutes: (epochMs: number) => number;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}
