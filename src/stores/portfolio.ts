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

type PortfolioState = ReturnType<typeof usePortfolioStore.getState>;

let clearCount = 0;
let changeCount = 0;

export function clearPortfolioStore(): Promise<void> {
  clearCount++;
  return usePortfolioStore.clear();
}

/** Saves the result of `read`, unless the store was cleared or changed while it was in flight. */
export async function savePortfolioRead(read: Promise<Partial<PortfolioState>>): Promise<void> {
  const initialCount = clearCount + changeCount;
  const state = await read;
  if (clearCount + changeCount === initialCount) usePortfolioStore.setState(state);
}

/** Saves the result of the user's `change`, unless the store was cleared while it was in flight. */
export async function savePortfolioChange(change: Promise<Partial<PortfolioState>>): Promise<void> {
  const initialClearCount = clearCount;
  const state = await change;
  if (clearCount !== initialClearCount) return;
  changeCount++;
  usePortfolioStore.setState(state);
}
