import { fetchMarketStatus } from '@/lib/market';
import { fetchQuotes } from '@/lib/quotes';
import { refreshAll } from '@/lib/refresh/refreshAll';
import { selectIsOffline, useConnectivityStore } from '@/stores/connectivity';
import { evictUnusedQuotes, saveQuotes, useQuotesStore } from '@/stores/quotes';

import { buildMarketStatus, buildQuote } from '../../fixtures/market';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();
const getCachedQuotes = () => useQuotesStore.getState().quotes;
const isOffline = () => selectIsOffline(useConnectivityStore.getState());
const buildSymbols = (count) => Array.from({ length: count }, (_, index) => `S${index}`);

it('keeps the newer quote when a slow reply arrives after it', () => {
  saveQuotes([buildQuote({ last: '201', asOf: '2027-01-06T16:00:00Z' })]);
  saveQuotes([buildQuote({ last: '199', asOf: '2027-01-06T15:59:00Z' })]);
  expect(getCachedQuotes().AAPL.last).toBe('201');
});

it('replaces a cached quote whose time is in the future', () => {
  saveQuotes([buildQuote({ last: '201', asOf: '2027-02-01T16:00:00Z' })]);
  saveQuotes([buildQuote({ last: '199' })]);

  expect(getCachedQuotes().AAPL.last).toBe('199');
});

it('does not notify subscribers of an identical quote', () => {
  saveQuotes([buildQuote()]);
  const quotesBefore = getCachedQuotes();
  saveQuotes([buildQuote()]);
  expect(getCachedQuotes()).toBe(quotesBefore);
});

it('evicts the oldest unused quotes and keeps the used ones', () => {
  const symbols = buildSymbols(150);
  saveQuotes(symbols.map((symbol) => buildQuote({ symbol })));
  evictUnusedQuotes(new Set(['S0']));
  expect(Object.keys(getCachedQuotes())).toEqual(['S0', ...symbols.slice(50)]);
});

it('sends reserved characters to the server unchanged', async () => {
  await fetchQuotes(['M&M.NS', '^GSPC', 'EURUSD=X']);
  expect(app.server.getRequests('GET /quotes')[0].query).toEqual({
    symbols: 'M&M.NS,^GSPC,EURUSD=X',
  });
});

it("splits a request that exceeds the server's symbol limit", async () => {
  await fetchQuotes(buildSymbols(250));
  expect(app.server.getRequests('GET /quotes')).toHaveLength(2);
});

it.each([
  ['a 500', { code: 'internal_error', message: 'Internal server error' }, 500],
  ['a page from a proxy', '<html>Bad gateway</html>', 502],
  ['a 200 with a malformed body', { quotes: 'none' }, 200],
])('counts %s as offline', async (_label, body, status) => {
  app.server.setReply('GET /quotes', body, status);
  await expect(fetchQuotes(['AAPL'])).rejects.toThrow();
  expect(isOffline()).toBe(true);
});

it('counts a reply as online although the last network probe failed', async () => {
  useConnectivityStore.setState({ isNetworkDown: true });
  await fetchQuotes(['AAPL']);
  expect(isOffline()).toBe(false);
});

it('counts a slow server as offline until its reply arrives', async () => {
  const offlineStates = [];
  const unsubscribe = useConnectivityStore.subscribe(() => offlineStates.push(isOffline()));
  app.server.switches.latencyMs = 6_500;
  await fetchQuotes(['AAPL']);
  unsubscribe();
  expect(offlineStates).toEqual([true, false]);
});

describe('a market data outage', () => {
  beforeEach(async () => {
    app.server.setReply('GET /quotes', { quotes: [buildQuote()], missing: [], isOutage: true });
    await fetchQuotes(['AAPL']);
  });

  it('counts as offline although other requests succeed', async () => {
    app.server.setReply('GET /market/status', buildMarketStatus());
    await fetchMarketStatus();
    expect(isOffline()).toBe(true);
  });

  it('ends with the next fresh quotes', async () => {
    app.server.setReply('GET /quotes', { quotes: [buildQuote()], missing: [] });
    await fetchQuotes(['AAPL']);
    expect(isOffline()).toBe(false);
  });

  it('ends with a refresh that has no symbol to request', async () => {
    await refreshAll();
    expect(isOffline()).toBe(false);
  });
});
