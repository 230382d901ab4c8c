import type { Clock } from '../../clock';
import type { ServerSettings } from '../../settings';
import type { MarketData } from '../marketData';
import { createGatewayClient } from './client';
import { fetchBars, fetchDailyCloses, fetchSplits } from './history';
import { fetchCompanyNews, fetchMarketNews } from './news';
import { fetchQuoteDetail } from './quoteDetail';
import { createQuoteFetcher } from './quotes';
import { searchSymbols } from './search';

/** Reads from a self-hosted https://github.com/Verdenroz/finance-query gateway. */
export function createFinanceQueryAdapter(settings: ServerSettings, clock: Clock): MarketData {
  const requestGateway = createGatewayClient(settings);
  return {
    fetchQuotes: createQuoteFetcher(requestGateway, clock),
    fetchQuoteDetail: (symbol) => fetchQuoteDetail(requestGateway, symbol),
    fetchBars: (symbol, range) => fetchBars(requestGateway, symbol, range),
    fetchDailyCloses: (symbol) => fetchDailyCloses(requestGateway, symbol),
    fetchSplits: (symbol) => fetchSplits(requestGateway, symbol),
    fetchMarketNews: () => fetchMarketNews(requestGateway, clock.now()),
    fetchCompanyNews: (symbol) => fetchCompanyNews(requestGateway, symbol, clock.now()),
    searchSymbols: (query) => searchSymbols(requestGateway, query),
  };
}
