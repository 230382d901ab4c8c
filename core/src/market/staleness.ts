import { MINUTE_MS, type Instant } from '../time';
import type { Quote } from './schemas';

const MIN_LAG_MS = 2 * MINUTE_MS;

/** The single dimming rule, shared by the screens and the widgets. */
export function isQuoteStale(
  quote: Pick<Quote, 'staleAt'>,
  now: number,
  isOffline: boolean,
): boolean {
  return isOffline || (quote.staleAt !== null && now >= Date.parse(quote.staleAt));
}

/** True if a list's as-of time, `listEpochMs`, would misrepresent a quote from `asOf`. */
export function isQuoteLagging(asOf: Instant, listEpochMs: number): boolean {
  return listEpochMs - Date.parse(asOf) >= MIN_LAG_MS;
}
