import {
  EMPTY_WIDGET_DATA,
  getWidgetNeeds,
  type NewsItem,
  type WidgetData,
  type WidgetOptions,
} from '@tickpane/core';

import type { ServerContext } from '../context';
import { findLatestMarketDigest } from '../digests/marketDigest';

/** The public data that `setups` show, joined with what the device sent. */
export async function loadWidgetData(
  context: ServerContext,
  setups: readonly WidgetOptions[],
  deviceData: Pick<WidgetData, 'watchlists' | 'changeColors'>,
): Promise<WidgetData> {
  const { market, database, clock } = context;
  const needs = getWidgetNeeds(setups, deviceData);
  const [quotes, bars, companyNews, marketNews, marketDigest] = await Promise.all([
    market.getQuotes(needs.symbols),
    Promise.all(needs.bars.map(({ symbol, range }) => market.getBars(symbol, range))),
    Promise.all(needs.newsSymbols.map((symbol) => loadCompanyNewsEntry(context, symbol))),
    needs.marketNews ? market.getMarketNews() : [],
    needs.marketDigest ? findLatestMarketDigest(database) : null,
  ]);
  return {
    ...EMPTY_WIDGET_DATA,
    ...deviceData,
    quotes: Object.fromEntries(quotes),
    bars: bars.filter((series) => series !== null),
    marketStatus: needs.marketStatus ? market.calendar.getStatus(clock.now()) : null,
    companyNews: Object.fromEntries(companyNews),
    marketNews,
    marketDigest,
  };
}

/** A headline is secondary to the price beside it, so its failure does not fail the request. */
async function loadCompanyNewsEntry(
  { market }: ServerContext,
  symbol: string,
): Promise<[string, NewsItem[]]> {
  return [symbol, await market.getCompanyNews(symbol).catch(() => [])];
}
