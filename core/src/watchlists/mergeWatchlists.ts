import type { Watchlist } from './schemas';

/**
 * Adds the lists and symbols of `incoming` that `existing` lacks, matching lists by id. Nothing is
 * removed or reordered. Plan limits do not apply: as after a downgrade, extra lists stay readable.
 */
export function mergeWatchlists(
  existing: readonly Watchlist[],
  incoming: readonly Watchlist[],
): Watchlist[] {
  const listsById = new Map(existing.map((list) => [list.id, list]));
  for (const incomingList of incoming) {
    const list = listsById.get(incomingList.id) ?? { ...incomingList, items: [] };
    const itemsBySymbol = new Map(list.items.map((item) => [item.symbol, item]));
    for (const item of incomingList.items) {
      if (itemsBySymbol.has(item.symbol)) continue;
      itemsBySymbol.set(item.symbol, {
        ...item,
        watchlistId: list.id,
        position: itemsBySymbol.size,
      });
    }
    listsById.set(list.id, { ...list, items: [...itemsBySymbol.values()] });
  }
  return [...listsById.values()];
}
