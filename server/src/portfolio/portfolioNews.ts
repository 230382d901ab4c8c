import { computeAllocation, repricePosition, type NewsItem } from '@tickpane/core';

import type { ServerContext } from '../context';
import { listAccounts } from './accountStore';
import { loadMarketPrices } from './marketPrices';

const MAX_SYMBOL_COUNT = 10;
const MAX_ITEMS_PER_SYMBOL = 2;

/** Recent articles about the user's largest holdings, newest first. */
export async function loadPortfolioNews(
  context: ServerContext,
  userId: string,
): Promise<NewsItem[]> {
  const symbols = await listLargestSymbols(context, userId);
  const requests = symbols.map(async (symbol) =>
    (await context.market.getCompanyNews(symbol)).map((item) => ({ ...item, symbol })),
  );
  const results = await Promise.allSettled(requests);
  // In a full outage the request fails, so that the app keeps the news that it has.
  if (results.every(({ status }) => status === 'rejected')) await Promise.all(requests);

  const itemsByUrl = new Map<string, NewsItem>();
  for (const result of results.filter((settled) => settled.status === 'fulfilled')) {
    const newItems = result.value.filter(({ url }) => !itemsByUrl.has(url));
    for (const item of newItems.slice(0, MAX_ITEMS_PER_SYMBOL)) itemsByUrl.set(item.url, item);
  }
  return [...itemsByUrl.values()].sort(
    (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
  );
}

async function listLargestSymbols(context: ServerContext, userId: string): Promise<string[]> {
  const accounts = await listAccounts(context.database, userId);
  const market = await loadMarketPrices(context, accounts, []);
  const positions = accounts.flatMap((account) =>
    account.positions.map((position) => repricePosition(position, market)),
  );
  return computeAllocation(positions, 'USD', market.rates)
    .flatMap(({ quoteSymbol }) => quoteSymbol ?? [])
    .slice(0, MAX_SYMBOL_COUNT);
}
