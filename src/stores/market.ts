import {
  MarketStatusSchema,
  NewsItemSchema,
  QuoteDetailSchema,
  type MarketStatus,
  type NewsItem,
  type QuoteDetail,
} from '@tickpane/core';
import * as v from 'valibot';

import { setBoundedEntry } from '@/lib/market/boundedRecord';
import { createPersistedStore } from '@/lib/storage/persistedStore';

const MAX_SYMBOL_COUNT = 40;

export const useMarketStore = createPersistedStore({
  key: 'tickpane.cache.market',
  version: 1,
  schema: v.object({
    status: v.nullable(MarketStatusSchema),
    marketNews: v.array(NewsItemSchema),
    companyNews: v.record(v.string(), v.array(NewsItemSchema)),
    quoteDetails: v.record(v.string(), QuoteDetailSchema),
  }),
  initialState: { status: null, marketNews: [], companyNews: {}, quoteDetails: {} },
});

export function saveMarketStatus(status: MarketStatus): void {
  useMarketStore.setState({ status });
}

export function saveMarketNews(marketNews: NewsItem[]): void {
  useMarketStore.setState({ marketNews });
}

export function saveCompanyNews(symbol: string, news: NewsItem[]): void {
  useMarketStore.setState(({ companyNews }) => ({
    companyNews: setBoundedEntry(companyNews, symbol, news, MAX_SYMBOL_COUNT),
  }));
}

export function saveQuoteDetail(detail: QuoteDetail): void {
  useMarketStore.setState(({ quoteDetails }) => ({
    quoteDetails: setBoundedEntry(quoteDetails, detail.symbol, detail, MAX_SYMBOL_COUNT),
  }));
}
