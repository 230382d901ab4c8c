import { TIER_RULES, type Watchlist, type WatchlistItem } from '@tickpane/core';

import { getText } from '@/i18n';
import { getServices } from '@/services/registry';
import { getTier } from '@/stores/session';
import { showToast, showUndoToast } from '@/stores/toast';
import {
  addSymbols,
  createWatchlist,
  deleteWatchlist,
  insertWatchlist,
  removeItem,
  restoreItem,
} from '@/stores/watchlists';

import { getErrorText } from './api/errors';
import { openPlans } from './navigation';

/** Adds `symbol` and reports the outcome in a toast. Creates a first list if there is none. */
export function addSymbolWithToast(symbol: string, watchlist: Watchlist | undefined): void {
  const target = watchlist ?? createWatchlist(getText('watchlists.defaultName'));
  if (!target) return showListLimitToast();

  const { added, duplicates } = addSymbols(target.id, [symbol]);
  if (added[0]) {
    const message = getText('watchlists.added', { symbol: added[0], name: target.name });
    showToast({ kind: 'success', message });
  } else if (duplicates[0]) {
    showToast({
      kind: 'warning',
      message: getText('watchlists.duplicate', { symbol: duplicates[0] }),
    });
  } else {
    const limit = TIER_RULES[getTier()].maxSymbolsPerWatchlist;
    showLimitToast(getText('watchlists.symbolLimit', { limit }));
  }
}

export function showListLimitToast(): void {
  showLimitToast(getText('watchlists.listLimit', { limit: TIER_RULES[getTier()].maxWatchlists }));
}

export function removeItemWithUndo(item: WatchlistItem): void {
  removeItem(item);
  showUndoToast(getText('watchlists.removed', { name: item.symbol }), () => restoreItem(item));
}

export function deleteWatchlistWithUndo(watchlist: Watchlist): void {
  deleteWatchlist(watchlist.id);
  showUndoToast(getText('watchlists.deleted', { name: watchlist.name }), () =>
    insertWatchlist(watchlist),
  );
}

/** Shares the symbols as text that Import reads back. */
export async function shareWatchlist(watchlist: Watchlist): Promise<void> {
  try {
    await getServices().files.shareText(watchlist.items.map((item) => item.symbol).join(', '));
  } catch (error) {
    showToast({ kind: 'error', message: getErrorText(error) });
  }
}

function showLimitToast(message: string): void {
  const plansAction = { label: getText('common.seePlans'), onPress: openPlans };
  showToast({ kind: 'warning', message, action: getTier() === 'free' ? plansAction : undefined });
}
