import { isQuoteStale, MINUTE_MS, resolveMarketState, SECOND_MS } from '@tickpane/core';
import { AppState } from 'react-native';

import { selectIsOffline, useConnectivityStore } from '@/stores/connectivity';
import { getTimeContext } from '@/stores/currentTime';
import { useMarketStore } from '@/stores/market';
import { useQuotesStore } from '@/stores/quotes';
import { useSessionStore } from '@/stores/session';
import { useWatchlistsStore } from '@/stores/watchlists';
import { useWidgetSetupsStore } from '@/stores/widgetSetups';

import { fetchMarketNeeds, getMarketNeeds } from './marketNeeds';
import { refreshAll } from './refreshAll';

const OPEN_MARKET_INTERVAL_MS = MINUTE_MS;
const OFFLINE_RETRY_INTERVAL_MS = 15 * SECOND_MS;
const ADDED_NEEDS_DELAY_MS = 50;

type Unsubscribe = () => void;

/** Refreshes now, and again whenever the open app's data may be out of date. */
export function startForegroundRefresh(): Unsubscribe {
  const unsubscribers = [
    refreshOnFocus(),
    refreshOnAccountChange(),
    refreshAfterOutage(),
    refreshPeriodically(OPEN_MARKET_INTERVAL_MS, canPricesChange),
    fetchAddedNeeds(),
  ];
  void refreshAll();
  return combineUnsubscribers(unsubscribers);
}

function refreshOnFocus(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshAll();
  });
  return () => subscription.remove();
}

function refreshOnAccountChange(): Unsubscribe {
  return useSessionStore.subscribe((session, previous) => {
    const hasTierChanged = session.entitlement.tier !== previous.entitlement.tier;
    if (hasTierChanged || session.email !== previous.email) void refreshAll();
  });
}

function refreshAfterOutage(): Unsubscribe {
  // Any successful request hides the Offline bar, so the outage is remembered until a retry.
  let isRetryPending = false;

  function consumePendingRetry(): boolean {
    const wasPending = isRetryPending;
    isRetryPending = false;
    return wasPending || selectIsOffline(useConnectivityStore.getState());
  }

  return combineUnsubscribers([
    refreshPeriodically(OFFLINE_RETRY_INTERVAL_MS, consumePendingRetry),
    useConnectivityStore.subscribe((connectivity, previous) => {
      if (previous.isServerFailing) isRetryPending = true;
      if (previous.isNetworkDown && !connectivity.isNetworkDown) void refreshAll();
    }),
  ]);
}

function refreshPeriodically(intervalMs: number, isRefreshDue: () => boolean): Unsubscribe {
  const timer = setInterval(() => {
    if (AppState.currentState !== 'background' && isRefreshDue()) void refreshAll();
  }, intervalMs);
  return () => clearInterval(timer);
}

/** True while the US market, or the market of any followed symbol, is open or unknown. */
function canPricesChange(): boolean {
  const { now } = getTimeContext();
  const { status } = useMarketStore.getState();
  const usMarket = status && resolveMarketState(status, now);
  if (!usMarket || usMarket.state === 'open') return true;

  const { quotes } = useQuotesStore.getState();
  return getMarketNeeds().symbols.some((symbol) => {
    const quote = quotes[symbol];
    // A quote from a closed market turns stale when that market opens.
    return !quote || quote.marketState === 'open' || isQuoteStale(quote, now, false);
  });
}

/** Fetches only the data that a newly added symbol or a newly saved setup introduces. */
function fetchAddedNeeds(): Unsubscribe {
  let previousNeeds = getMarketNeeds();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Keeps the requests out of the tap that made the change, and merges one action's updates.
  function handleChange(): void {
    clearTimeout(timer);
    timer = setTimeout(fetchChanges, ADDED_NEEDS_DELAY_MS);
  }

  function fetchChanges(): void {
    const needs = getMarketNeeds();
    void fetchMarketNeeds(needs, previousNeeds);
    previousNeeds = needs;
  }

  return combineUnsubscribers([
    useWatchlistsStore.subscribe(handleChange),
    useWidgetSetupsStore.subscribe(handleChange),
    () => clearTimeout(timer),
  ]);
}

function combineUnsubscribers(unsubscribers: readonly Unsubscribe[]): Unsubscribe {
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
