import type { Quote } from './schemas';

/** The single dimming rule, shared by the screens and the widgets. */
export function isQuoteStale(
  quote: Pick<Quote, 'staleAt'>,
  now: number,
  isOffline: boolean,
): boolean {
  return isOffline || (quote.staleAt !== null && now >= Date.parse(quote.staleAt));
}
