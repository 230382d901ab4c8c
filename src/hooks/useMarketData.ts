import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import {
  getBarsKey,
  hasSplitBetween,
  MINUTE_MS,
  SECOND_MS,
  type BarSeries,
  type ChartRange,
  type MarketStatus,
  type NewsItem,
  type QuoteDetail,
} from '@tickpane/core';
import { useIsFocused } from 'expo-router';

import { queryClient } from '@/lib/api/queryClient';
import { fetchBars, fetchMarketStatus, fetchNews, fetchQuoteDetail } from '@/lib/market';
import { fetchQuotes } from '@/lib/quotes';
import { useBarsStore } from '@/stores/bars';
import { useMarketStore } from '@/stores/market';
import { useQuote } from '@/stores/quotes';

const QUERY_KEY_PREFIX = 'market';
const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const PRICE_INTERVAL_MS = MINUTE_MS;
const CONTEXT_INTERVAL_MS = 5 * MINUTE_MS;

/** `data` comes from a persisted store, so it can be present together with `error`. */
interface StoredQuery<Data> {
  readonly data: Data | undefined;
  readonly error: Error | null;
}

export function useMarketStatus(): StoredQuery<MarketStatus> {
  const stored = useMarketStore((state) => state.status);
  const { error } = usePolledQuery(['status'], fetchMarketStatus, CONTEXT_INTERVAL_MS);
  return { data: stored ?? undefined, error };
}

/** The news of `symbol`, or market news when it is omitted. */
export function useNews(symbol?: string): StoredQuery<NewsItem[]> {
  const stored = useMarketStore((state) => (symbol ? state.companyNews[symbol] : state.marketNews));
  const query = usePolledQuery(['news', symbol], () => fetchNews(symbol), CONTEXT_INTERVAL_MS);
  return { data: stored?.length ? stored : query.data, error: query.error };
}

export function useQuoteDetail(symbol: string): StoredQuery<QuoteDetail> {
  const stored = useMarketStore((state) => state.quoteDetails[symbol]);
  const query = usePolledQuery(
    ['detail', symbol],
    () => fetchQuoteDetail(symbol),
    PRICE_INTERVAL_MS,
  );
  return { data: stored, error: query.error };
}

export function useBars(symbol: string, range: ChartRange): StoredQuery<BarSeries> {
  const key = getBarsKey(symbol, range);
  const stored = useBarsStore((state) => state.series[key]);
  const quote = useQuote(symbol);
  const isOutdated = stored && quote && hasSplitBetween(stored, quote);
  const rangeIntervalMs = range === '1D' ? PRICE_INTERVAL_MS : CONTEXT_INTERVAL_MS;
  const intervalMs = isOutdated ? RETRY_INTERVAL_MS : rangeIntervalMs;
  const query = usePolledQuery(['bars', key], () => fetchBars(symbol, range), intervalMs);
  return { data: stored ?? query.data, error: query.error };
}

/** Keeps the quote cache current for `symbols`. */
export function useQuotePolling(symbols: readonly string[]): { readonly isPending: boolean } {
  const fetchIntoCache = (): Promise<null> => fetchQuotes(symbols).then(() => null);
  const { isPending } = usePolledQuery(['quotes', symbols], fetchIntoCache, PRICE_INTERVAL_MS);
  return { isPending };
}

/** Refetches the market data of the focused screen. */
export function refetchMarketData(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
}

function usePolledQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
  intervalMs: number,
): UseQueryResult<Data> {
  // Tabs and covered screens stay mounted, and must not keep polling.
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, ...queryKey],
    queryFn,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : intervalMs),
    subscribed,
  });
}
