import { INDEX_SET_IDS, type IndexSetId } from '../market';
import { WIDGET_CATALOG } from './catalog';
import type { WidgetWatchlist } from './data';
import type { WidgetOptions } from './setup';

const DEFAULT_SYMBOL = '^GSPC';
export const DEFAULT_INDEX_SET_ID: IndexSetId = 'us';

type SourceRef = WidgetOptions['sourceRef'];

export function resolveSymbol(
  sourceRef: SourceRef,
  watchlists: readonly WidgetWatchlist[],
): string {
  return sourceRef ?? watchlists[0]?.symbols[0] ?? DEFAULT_SYMBOL;
}

/** Undefined when the chosen list was deleted, or when there is no list to default to. */
export function resolveWatchlist(
  sourceRef: SourceRef,
  watchlists: readonly WidgetWatchlist[],
): WidgetWatchlist | undefined {
  return sourceRef === null ? watchlists[0] : watchlists.find(({ id }) => id === sourceRef);
}

export function resolveIndexSetId(sourceRef: SourceRef): IndexSetId {
  return INDEX_SET_IDS.find((id) => id === sourceRef) ?? DEFAULT_INDEX_SET_ID;
}

/** The symbol, watchlist id or index set id that a widget with `options` shows, if any. */
export function resolveWidgetSourceRef(
  { type, sourceRef }: Pick<WidgetOptions, 'type' | 'sourceRef'>,
  watchlists: readonly WidgetWatchlist[],
): string | null {
  switch (WIDGET_CATALOG[type].sourceKind) {
    case 'symbol':
      return resolveSymbol(sourceRef, watchlists);
    case 'watchlist':
      return resolveWatchlist(sourceRef, watchlists)?.id ?? null;
    case 'indexSet':
      return resolveIndexSetId(sourceRef);
    default:
      return null;
  }
}
