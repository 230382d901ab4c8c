import { FREE_ENTITLEMENT, MINUTE_MS } from '@tickpane/core';
import { AppState } from 'react-native';

import { fetchBars } from '@/lib/market';
import { fetchQuotes } from '@/lib/quotes';
import { startForegroundRefresh } from '@/lib/refresh/foregroundRefresh';
import { refreshAll } from '@/lib/refresh/refreshAll';
import { setIsServerFailing, useConnectivityStore } from '@/stores/connectivity';
import { saveMarketStatus } from '@/stores/market';
import { saveQuotes } from '@/stores/quotes';
import { useSessionStore } from '@/stores/session';
import { addSymbols, replaceWatchlists } from '@/stores/watchlists';
import { addWidgetSetup, createWidgetDraft } from '@/stores/widgetSetups';

import { buildQuote, MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { buildWatchlist } from '../../fixtures/watchlists';
import { setUpTestApp } from '../support/testApp';

jest.mock('@/lib/market');
jest.mock('@/lib/quotes');
jest.mock('@/lib/refresh/refreshAll');

const NEXT_CHANGE_INSTANT = '2027-01-07T14:30:00.000Z';

setUpTestApp();

const watchlist = buildWatchlist('Tech', ['AAPL']);
let stopForegroundRefresh;

function saveUsMarketState(state) {
  saveMarketStatus({ state, changes: [{ at: NEXT_CHANGE_INSTANT, state: 'open' }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  replaceWatchlists([watchlist]);
  saveUsMarketState('closed');
  saveQuotes([buildQuote({ marketState: 'closed', staleAt: NEXT_CHANGE_INSTANT })]);
  stopForegroundRefresh = startForegroundRefresh();
});

afterEach(() => {
  stopForegroundRefresh();
  jest.useRealTimers();
});

it('refreshes at start', () => {
  expect(refreshAll).toHaveBeenCalledTimes(1);
});

describe('after the first refresh', () => {
  beforeEach(() => jest.mocked(refreshAll).mockClear());

  it('refreshes when the app returns to the foreground', () => {
    const [, handleStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    handleStateChange('background');
    handleStateChange('active');
    expect(refreshAll).toHaveBeenCalledTimes(1);
  });

  it('refreshes when the network returns', () => {
    useConnectivityStore.setState({ isNetworkDown: true });
    useConnectivityStore.setState({ isNetworkDown: false });
    expect(refreshAll).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a sign-in', { email: 'reader@example.com' }],
    ['a tier change', { entitlement: { ...FREE_ENTITLEMENT, tier: 'live' } }],
  ])('refreshes on %s', (_, sessionChanges) => {
    useSessionStore.setState(sessionChanges);
    expect(refreshAll).toHaveBeenCalledTimes(1);
  });

  it('does not refresh again when a refresh saves an unchanged plan', () => {
    useSessionStore.setState({ entitlement: { ...FREE_ENTITLEMENT } });
    expect(refreshAll).not.toHaveBeenCalled();
  });

  it('does not poll while every market is closed', () => {
    jest.advanceTimersByTime(3 * MINUTE_MS);
    expect(refreshAll).not.toHaveBeenCalled();
  });

  it('polls each minute while the US market is open', () => {
    saveUsMarketState('open');
    jest.advanceTimersByTime(3 * MINUTE_MS);
    expect(refreshAll).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['is open', { marketState: 'open' }],
    ['has opened since its quote', { marketState: 'closed', staleAt: MARKET_OPEN_INSTANT }],
  ])("polls when a listed symbol's own market %s", (_, quoteOverrides) => {
    saveQuotes([buildQuote(quoteOverrides)]);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(refreshAll).toHaveBeenCalledTimes(1);
  });

  it('does not poll in the background', () => {
    saveUsMarketState('open');
    AppState.currentState = 'background';
    jest.advanceTimersByTime(3 * MINUTE_MS);
    expect(refreshAll).not.toHaveBeenCalled();
  });

  it('retries every 15 seconds while the server is failing', () => {
    setIsServerFailing(true);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(refreshAll).toHaveBeenCalledTimes(4);
  });

  it('retries once after an outage that ended between retries', () => {
    setIsServerFailing(true);
    setIsServerFailing(false);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(refreshAll).toHaveBeenCalledTimes(1);
  });

  it('fetches only the quote of a newly added symbol', () => {
    addSymbols(watchlist.id, ['MSFT']);
    jest.advanceTimersByTime(50);
    expect(jest.mocked(fetchQuotes).mock.calls).toEqual([[['MSFT']]]);
  });

  it('fetches the chart of a newly saved setup', () => {
    addWidgetSetup({ ...createWidgetDraft('singleStock'), sourceRef: 'NVDA', chartRange: '6M' });
    jest.advanceTimersByTime(50);
    expect(jest.mocked(fetchBars).mock.calls).toEqual([['NVDA', '6M']]);
  });
});
