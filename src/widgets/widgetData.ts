import type { WidgetData } from '@tickpane/core';
import { shallow } from 'zustand/shallow';

import { useBarsStore } from '@/stores/bars';
import { selectIsOffline, useConnectivityStore } from '@/stores/connectivity';
import { useMarketStore } from '@/stores/market';
import { useMarketDigestStore } from '@/stores/marketDigest';
import { usePortfolioStore } from '@/stores/portfolio';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';
import { useQuotesStore } from '@/stores/quotes';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { getWatchlists, useWatchlistsStore } from '@/stores/watchlists';

const SOURCE_STORES = [
  useBarsStore,
  useConnectivityStore,
  useMarketDigestStore,
  useMarketStore,
  usePortfolioDigestStore,
  usePortfolioStore,
  useQuotesStore,
  useSessionStore,
  useSettingsStore,
  useWatchlistsStore,
];

let snapshot: { readonly sourceStates: object[]; readonly data: WidgetData } | undefined;

/** Returns the same object until one of the source stores changes. */
export function getWidgetData(): WidgetData {
  const sourceStates = SOURCE_STORES.map((store) => store.getState());
  if (!snapshot || !shallow(snapshot.sourceStates, sourceStates)) {
    snapshot = { sourceStates, data: readWidgetData() };
  }
  return snapshot.data;
}

/** Returns a function that unsubscribes. */
export function subscribeToWidgetData(listener: () => void): () => void {
  const unsubscribers = SOURCE_STORES.map((store) => store.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function readWidgetData(): WidgetData {
  const { entitlement, email } = useSessionStore.getState();
  const { changeColors, hideAmounts } = useSettingsStore.getState();
  const { status, marketNews, companyNews } = useMarketStore.getState();
  const { portfolio, news: portfolioNews } = usePortfolioStore.getState();
  return {
    quotes: useQuotesStore.getState().quotes,
    watchlists: getWatchlists().map(({ id, name, items }) => ({
      id,
      name,
      symbols: items.map((item) => item.symbol),
    })),
    bars: Object.values(useBarsStore.getState().series),
    marketStatus: status,
    marketNews,
    companyNews,
    marketDigest: useMarketDigestStore.getState().digest,
    portfolio,
    portfolioNews,
    portfolioDigest: usePortfolioDigestStore.getState().digest,
    entitlement,
    isSignedIn: email !== null,
    isOffline: selectIsOffline(useConnectivityStore.getState()),
    changeColors,
    hideAmounts,
  };
}
