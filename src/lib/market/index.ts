import {
  BarSeriesSchema,
  MarketStatusSchema,
  NewsResponseSchema,
  QuoteDetailSchema,
  type BarSeries,
  type ChartRange,
  type MarketStatus,
  type NewsItem,
  type QuoteDetail,
} from '@tickpane/core';

import { requestApi } from '@/lib/api/client';
import { saveBars } from '@/stores/bars';
import {
  saveCompanyNews,
  saveMarketNews,
  saveMarketStatus,
  saveQuoteDetail,
} from '@/stores/market';

// Each function saves its result to a persisted store, from which screens and widgets read.

export async function fetchMarketStatus(): Promise<MarketStatus> {
  const status = await requestApi(MarketStatusSchema, { url: '/market/status' });
  saveMarketStatus(status);
  return status;
}

/** Fetches the news of `symbol`, or market news when it is omitted. */
export async function fetchNews(symbol?: string): Promise<NewsItem[]> {
  const { news } = await requestApi(NewsResponseSchema, { url: '/news', params: { symbol } });
  if (symbol) saveCompanyNews(symbol, news);
  else saveMarketNews(news);
  return news;
}

export async function fetchBars(symbol: string, range: ChartRange): Promise<BarSeries> {
  const series = await requestApi(BarSeriesSchema, { url: '/bars', params: { symbol, range } });
  saveBars(series);
  return series;
}

export async function fetchQuoteDetail(symbol: string): Promise<QuoteDetail> {
  const detail = await requestApi(QuoteDetailSchema, { url: '/quotes/detail', params: { symbol } });
  saveQuoteDetail(detail);
  return detail;
}
