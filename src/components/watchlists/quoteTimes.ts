import { isQuoteLagging, type Quote, type WatchlistItem } from '@tickpane/core';

type QuotesBySymbol = Readonly<Record<string, Quote>>;

/** The time of the list's newest quote in epoch milliseconds, or null if it has no quote. */
export function getNewestQuoteTime(
  items: readonly WatchlistItem[],
  quotes: QuotesBySymbol,
): number | null {
  const times = getListQuotes(items, quotes).map((quote) => Date.parse(quote.asOf));
  return times.length > 0 ? Math.max(...times) : null;
}

/** Symbols that the list's as-of time would misrepresent. Their rows show their own time. */
export function getLaggingSymbols(
  items: readonly WatchlistItem[],
  quotes: QuotesBySymbol,
): string[] {
  const newestTime = getNewestQuoteTime(items, quotes) ?? 0;
  return getListQuotes(items, quotes)
    .filter((quote) => isQuoteLagging(quote.asOf, newestTime))
    .map((quote) => quote.symbol);
}

function getListQuotes(items: readonly WatchlistItem[], quotes: QuotesBySymbol): Quote[] {
  return items.flatMap((item) => quotes[item.symbol] ?? []);
}
