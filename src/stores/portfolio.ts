import { BrokerConnectionSchema, NewsItemSchema, PortfolioSchema } from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

/** The device's only copy of brokerage data. The Portfolio tab, Settings and widgets read it. */
export const usePortfolioStore = createPersistedStore({
  key: 'tickpane.cache.portfolio',
  version: 1,
  schema: v.object({
    portfolio: v.nullable(PortfolioSchema),
    /** Newest first. Each item's `symbol` is the `quoteSymbol` of an allocation entry. */
    news: v.array(NewsItemSchema),
    /** Available on every plan, unlike `portfolio`. Null until it is first fetched. */
    connections: v.nullable(v.array(BrokerConnectionSchema)),
  }),
  initialState: { portfolio: null, news: [], connections: null },
});
