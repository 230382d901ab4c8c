import { MAX_SYMBOLS_PER_REQUEST, QuotesResponseSchema, splitIntoChunks } from '@tickpane/core';

import { setIsMarketDataDown } from '@/stores/connectivity';
import { saveQuotes } from '@/stores/quotes';

import { requestApi } from './api/client';

/** Fetches `symbols` into the quote cache, in as few requests as the server's limit allows. */
export async function fetchQuotes(symbols: Iterable<string>): Promise<void> {
  const batches = splitIntoChunks([...new Set(symbols)], MAX_SYMBOLS_PER_REQUEST);
  await Promise.all(batches.map(fetchQuoteBatch));
}

async function fetchQuoteBatch(symbols: readonly string[]): Promise<void> {
  const params = { symbols: symbols.join(',') };
  const { quotes, isOutage } = await requestApi(QuotesResponseSchema, { url: '/quotes', params });
  saveQuotes(quotes);
  setIsMarketDataDown(isOutage ?? false);
}
