import {
  ChartRangeSchema,
  HOUR_MS,
  MINUTE_MS,
  type BarSeries,
  type ChartRange,
  type NewsItem,
  type QuoteDetail,
  type SymbolMatch,
} from '@tickpane/core';
import * as v from 'valibot';

import { createValueCache, type ValueCache } from './cache/valueCache';
import type { MarketDependencies } from './dependencies';
import type { DailyClose, Split } from './marketData';

const BARS_TTL_MS: Record<ChartRange, number> = {
  '1D': MINUTE_MS,
  '5D': 5 * MINUTE_MS,
  '1M': 15 * MINUTE_MS,
  '6M': 15 * MINUTE_MS,
  '1Y': 15 * MINUTE_MS,
  '5Y': 15 * MINUTE_MS,
};

interface ValueCaches {
  /** Keyed by `getBarsKey`. */
  readonly bars: ValueCache<BarSeries>;
  readonly details: ValueCache<QuoteDetail>;
  readonly dailyCloses: ValueCache<DailyClose[]>;
  readonly splits: ValueCache<Split[]>;
  readonly marketNews: ValueCache<NewsItem[]>;
  readonly companyNews: ValueCache<NewsItem[]>;
  readonly searches: ValueCache<SymbolMatch[]>;
}

interface ListPolicy<Item> {
  readonly kind: string;
  readonly ttlMs: number;
  /** The number of items that memory holds, over all keys. */
  readonly maxItemCount: number;
  fetchList(key: string): Promise<Item[]>;
}

/** The lifetime and memory bound of everything except quotes. */
export function createValueCaches(dependencies: MarketDependencies): ValueCaches {
  const { marketData } = dependencies;
  return {
    bars: createValueCache<BarSeries>(dependencies, {
      kind: 'bars',
      maxSize: 200_000,
      getSize: (series) => series.bars.length,
      getTtlMs: (series) => BARS_TTL_MS[series.range],
      async fetchValue(key, previousSeries) {
        const [symbol = '', range] = key.split(':');
        const series = await marketData.fetchBars(symbol, v.parse(ChartRangeSchema, range));
        return series?.bars.length ? series : (previousSeries ?? series);
      },
    }),
    details: createValueCache<QuoteDetail>(dependencies, {
      kind: 'detail',
      maxSize: 10_000,
      getSize: () => 1,
      getTtlMs: () => MINUTE_MS,
      fetchValue: (symbol) => marketData.fetchQuoteDetail(symbol),
    }),
    dailyCloses: createListCache(dependencies, {
      kind: 'daily-closes',
      ttlMs: HOUR_MS,
      maxItemCount: 100_000,
      fetchList: (symbol) => marketData.fetchDailyCloses(symbol),
    }),
    splits: createListCache(dependencies, {
      kind: 'splits',
      ttlMs: 5 * MINUTE_MS,
      maxItemCount: 10_000,
      fetchList: (symbol) => marketData.fetchSplits(symbol),
    }),
    marketNews: createListCache(dependencies, {
      kind: 'market-news',
      ttlMs: 5 * MINUTE_MS,
      maxItemCount: 1000,
      fetchList: () => marketData.fetchMarketNews(),
    }),
    companyNews: createListCache(dependencies, {
      kind: 'company-news',
      ttlMs: 15 * MINUTE_MS,
      maxItemCount: 30_000,
      fetchList: (symbol) => marketData.fetchCompanyNews(symbol),
    }),
    searches: createListCache(dependencies, {
      kind: 'search',
      ttlMs: 12 * HOUR_MS,
      maxItemCount: 50_000,
      fetchList: (query) => marketData.searchSymbols(query),
    }),
  };
}

function createListCache<Item>(
  dependencies: MarketDependencies,
  { kind, ttlMs, maxItemCount, fetchList }: ListPolicy<Item>,
): ValueCache<Item[]> {
  return createValueCache<Item[]>(dependencies, {
    kind,
    maxSize: maxItemCount,
    getSize: (items) => items.length,
    getTtlMs: () => ttlMs,
    async fetchValue(key) {
      // Some outages arrive as a 200 with an empty list, which must not replace the last good one.
      const items = await fetchList(key);
      return items.length > 0 ? items : null;
    },
  });
}
