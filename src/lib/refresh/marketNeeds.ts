import { getBarsKey, type WidgetNeeds } from '@tickpane/core';

import { refreshMarketDigest } from '@/lib/digests/refreshDigests';
import { fetchBars, fetchMarketStatus, fetchNews } from '@/lib/market';
import { fetchQuotes } from '@/lib/quotes';
import { getWatchlists } from '@/stores/watchlists';
import { getPublishedWidgetNeeds } from '@/widgets/publishing';

type Fetcher = () => Promise<unknown>;

/** The market data that the lists and the published widgets show. */
export function getMarketNeeds(): WidgetNeeds {
  const widgetNeeds = getPublishedWidgetNeeds();
  const listSymbols = getWatchlists().flatMap(({ items }) => items.map((item) => item.symbol));
  return {
    ...widgetNeeds,
    symbols: [...listSymbols, ...widgetNeeds.symbols],
    marketStatus: true,
    marketDigest: true,
  };
}

/**
 * Fetches into the caches whatever is in `needs` and not in `previousNeeds`. Never rejects: a
 * failed request leaves its cached value in place.
 */
export async function fetchMarketNeeds(
  needs: WidgetNeeds,
  previousNeeds?: WidgetNeeds,
): Promise<void> {
  const previousSymbols = new Set(previousNeeds?.symbols);
  const quoteRequest = fetchQuotes(needs.symbols.filter((symbol) => !previousSymbols.has(symbol)));

  const previousFetchers = previousNeeds && getFetchersByResource(previousNeeds);
  const otherRequests = [...getFetchersByResource(needs)]
    .filter(([resource]) => !previousFetchers?.has(resource))
    .map(([, fetchResource]) => fetchResource());
  await Promise.allSettled([quoteRequest, ...otherRequests]);
}

function getFetchersByResource(needs: WidgetNeeds): Map<string, Fetcher> {
  const fetchers = new Map<string, Fetcher>();
  if (needs.marketStatus) fetchers.set('status', fetchMarketStatus);
  if (needs.marketDigest) fetchers.set('digest', refreshMarketDigest);
  if (needs.marketNews) fetchers.set('news', fetchNews);
  for (const symbol of needs.newsSymbols) fetchers.set(`news/${symbol}`, () => fetchNews(symbol));
  for (const { symbol, range } of needs.bars) {
    fetchers.set(`bars/${getBarsKey(symbol, range)}`, () => fetchBars(symbol, range));
  }
  return fetchers;
}
