import { WIDGET_CATALOG, type WidgetSetup, type WidgetWatchlist } from '@tickpane/core';

/** Setups whose list was deleted come first, because their widgets link here. Then newest first. */
export function sortSetups(
  setups: readonly WidgetSetup[],
  watchlists: readonly WidgetWatchlist[],
): WidgetSetup[] {
  function hasDeletedList({ type, sourceRef }: WidgetSetup): boolean {
    if (WIDGET_CATALOG[type].sourceKind !== 'watchlist' || sourceRef === null) return false;
    return !watchlists.some(({ id }) => id === sourceRef);
  }

  const newestFirst = [...setups].reverse();
  return [
    ...newestFirst.filter(hasDeletedList),
    ...newestFirst.filter((setup) => !hasDeletedList(setup)),
  ];
}
