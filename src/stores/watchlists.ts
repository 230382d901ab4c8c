import {
  normalizeSymbol,
  TIER_RULES,
  toInstant,
  WatchlistNameSchema,
  WatchlistSchema,
  type Watchlist,
  type WatchlistItem,
} from '@tickpane/core';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import type { ExtractState } from 'zustand';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import { getTimeContext } from './currentTime';
import { getTier } from './session';

export interface AddSymbolsResult {
  readonly added: string[];
  readonly duplicates: string[];
  readonly overLimit: string[];
}

export const useWatchlistsStore = createPersistedStore({
  key: 'tickpane.watchlists',
  version: 1,
  schema: v.object({ watchlists: v.array(WatchlistSchema), selectedId: v.nullable(v.string()) }),
  initialState: { watchlists: [], selectedId: null },
});

type WatchlistsState = ExtractState<typeof useWatchlistsStore>;

/** The selected list, or the first one if the selected list was deleted. */
export function findSelectedWatchlist({
  watchlists,
  selectedId,
}: WatchlistsState): Watchlist | undefined {
  return watchlists.find(({ id }) => id === selectedId) ?? watchlists[0];
}

export function useSelectedWatchlist(): Watchlist | undefined {
  return useWatchlistsStore(findSelectedWatchlist);
}

export function getWatchlists(): Watchlist[] {
  return useWatchlistsStore.getState().watchlists;
}

export function selectWatchlist(selectedId: string): void {
  useWatchlistsStore.setState({ selectedId });
}

export function canCreateWatchlist(): boolean {
  return getWatchlists().length < TIER_RULES[getTier()].maxWatchlists;
}

/** Creates and selects a list. Returns null when the plan's limit is reached. */
export function createWatchlist(name: string): Watchlist | null {
  if (!canCreateWatchlist()) return null;
  const watchlist: Watchlist = {
    id: randomUUID(),
    name: v.parse(WatchlistNameSchema, name),
    position: getWatchlists().length,
    createdAt: toInstant(getTimeContext().now),
    items: [],
  };
  insertWatchlist(watchlist);
  return watchlist;
}

/** Inserts `watchlist` at its own position and selects it. Undoes `deleteWatchlist`. */
export function insertWatchlist(watchlist: Watchlist): void {
  replaceWatchlists(insertAtIndex(getWatchlists(), watchlist, watchlist.position));
  selectWatchlist(watchlist.id);
}

export function renameWatchlist(watchlistId: string, name: string): void {
  updateWatchlist(watchlistId, { name: v.parse(WatchlistNameSchema, name) });
}

export function deleteWatchlist(watchlistId: string): void {
  replaceWatchlists(getWatchlists().filter(({ id }) => id !== watchlistId));
}

export function moveWatchlist(watchlist: Watchlist, toIndex: number): void {
  replaceWatchlists(insertAtIndex(getWatchlists(), watchlist, toIndex));
}

export function replaceWatchlists(watchlists: readonly Watchlist[]): void {
  useWatchlistsStore.setState({ watchlists: renumberPositions(watchlists) });
}

/** Classifies `symbols` against a list's `items` and the plan's limit, without changing anything. */
export function previewAddSymbols(
  items: readonly WatchlistItem[],
  symbols: readonly string[],
): AddSymbolsResult {
  const existingSymbols = new Set(items.map((item) => item.symbol));
  const uniqueSymbols = [...new Set(symbols.map(normalizeSymbol))];
  const newSymbols = uniqueSymbols.filter((symbol) => !existingSymbols.has(symbol));
  const capacity = Math.max(TIER_RULES[getTier()].maxSymbolsPerWatchlist - items.length, 0);
  return {
    added: newSymbols.slice(0, capacity),
    duplicates: uniqueSymbols.filter((symbol) => existingSymbols.has(symbol)),
    overLimit: newSymbols.slice(capacity),
  };
}

export function addSymbols(watchlistId: string, symbols: readonly string[]): AddSymbolsResult {
  const items = getItems(watchlistId);
  const result = previewAddSymbols(items, symbols);
  const addedAt = toInstant(getTimeContext().now);
  const newItems = result.added.map((symbol, index) => ({
    id: randomUUID(),
    watchlistId,
    symbol,
    position: items.length + index,
    addedAt,
  }));
  if (newItems.length > 0) replaceItems(watchlistId, [...items, ...newItems]);
  return result;
}

export function removeItem(item: WatchlistItem): void {
  const remainingItems = getItems(item.watchlistId).filter(({ id }) => id !== item.id);
  replaceItems(item.watchlistId, remainingItems);
}

/** Undoes `removeItem`, unless the symbol was added again in the meantime. */
export function restoreItem(item: WatchlistItem): void {
  const isPresent = getItems(item.watchlistId).some(({ symbol }) => symbol === item.symbol);
  if (!isPresent) moveItem(item, item.position);
}

export function moveItem(item: WatchlistItem, toIndex: number): void {
  replaceItems(item.watchlistId, insertAtIndex(getItems(item.watchlistId), item, toIndex));
}

function getItems(watchlistId: string): WatchlistItem[] {
  return getWatchlists().find(({ id }) => id === watchlistId)?.items ?? [];
}

function replaceItems(watchlistId: string, items: readonly WatchlistItem[]): void {
  updateWatchlist(watchlistId, { items: renumberPositions(items) });
}

function updateWatchlist(watchlistId: string, changes: Partial<Watchlist>): void {
  replaceWatchlists(
    getWatchlists().map((list) => (list.id === watchlistId ? { ...list, ...changes } : list)),
  );
}

/** Puts `record` at `index`, removing any earlier occurrence of its id. */
function insertAtIndex<T extends { id: string }>(
  records: readonly T[],
  record: T,
  index: number,
): T[] {
  const result = records.filter(({ id }) => id !== record.id);
  result.splice(Math.max(index, 0), 0, record);
  return result;
}

function renumberPositions<T extends { position: number }>(records: readonly T[]): T[] {
  return records.map((record, position) =>
    record.position === position ? record : { ...record, position },
  );
}
