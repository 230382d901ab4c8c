import { isQuoteStale, type Quote } from '@tickpane/core';

import { useIsOffline } from '@/stores/connectivity';
import { useCurrentTimeStore } from '@/stores/currentTime';

/** Selects a boolean, so that a clock tick re-renders the caller only when the answer changes. */
export function useIsQuoteStale(quote: Pick<Quote, 'staleAt'> | undefined): boolean {
  const isOffline = useIsOffline();
  return useCurrentTimeStore(
    ({ now }) => quote !== undefined && isQuoteStale(quote, now, isOffline),
  );
}
