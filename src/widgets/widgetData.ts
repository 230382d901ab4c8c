import { EMPTY_WIDGET_DATA, type WidgetData } from '@tickpane/core';
import { useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import { selectIsOffline, useConnectivityStore } from '@/stores/connectivity';
import { useMarketDigestStore } from '@/stores/marketDigest';
import { usePortfolioDigestStore } from '@/stores/portfolioDigest';
import { useQuotesStore } from '@/stores/quotes';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { getWatchlists, useWatchlistsStore } from '@/stores/watchlists';

const SOURCE_STORES = [
  useConnectivityStore,
  useMarketDigestStore,
  usePortfolioDigestStore,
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

export function useWidgetData(): WidgetData {
  return useSyncExternalStore(subscribeToWidgetData, getWidgetData);
}

/** Returns a function that unsubscribes. */
export function subscribeToWidgetData(listener: () => void): () => void {
  const unsubscribers = SOURCE_STORES.map((store) => store.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function readWidgetData(): WidgetData {
  const { entitlement, email } = useSessionStore.getState();
  const { changeColors, hideAmounts } = useSettingsStore.getState();
  return {
    ...EMPTY_WIDGET_DATA,
    quotes: useQuotesStore.getState().quotes,
    watchlists: getWatchlists().map(({ id, name, items }) => ({
      id,
      name,
      symbols: items.map((item) => item.symbol),
    })),
    marketDigest: useMarketDigestStore.getState().digest,
    portfolioDigest: usePortfolioDigestStore.getState().digest,
    entitlement,
    isSignedIn: email !== null,
    isOffline: selectIsOffline(useConnectivityStore.getState()),
    changeColors,
    hideAmounts,
  };
}
