import {
  INDEX_SETS,
  IndexSetIdSchema,
  resolveWidgetSourceRef,
  WIDGET_CATALOG,
  type WidgetOptions,
  type WidgetSetup,
  type WidgetWatchlist,
} from '@tickpane/core';
import * as v from 'valibot';

import { getText } from '@/i18n';
import { getServices } from '@/services/registry';

/** The type, followed by the source if it has one: `Watchlist · Tech`. */
export function getSetupName(setup: WidgetOptions, watchlists: readonly WidgetWatchlist[]): string {
  const { title } = WIDGET_CATALOG[setup.type];
  const sourceName = getSourceName(setup, watchlists);
  return sourceName ? `${title} · ${sourceName}` : title;
}

/** How the setup relates to the home screen: its number on iOS, otherwise whether it is placed. */
export function getPlacementText({ setupNumber, widgetId }: WidgetSetup): string {
  if (getServices().widgetHost.addressing === 'setupNumber') {
    return getText('widgets.setupNumber', { setupNumber });
  }
  return getText(widgetId === null ? 'widgets.unplaced' : 'widgets.placed');
}

function getSourceName(
  setup: WidgetOptions,
  watchlists: readonly WidgetWatchlist[],
): string | null {
  const sourceRef = resolveWidgetSourceRef(setup, watchlists);
  switch (WIDGET_CATALOG[setup.type].sourceKind) {
    case 'symbol':
      return sourceRef;
    case 'watchlist':
      return watchlists.find(({ id }) => id === sourceRef)?.name ?? null;
    case 'indexSet':
      return v.is(IndexSetIdSchema, sourceRef) ? INDEX_SETS[sourceRef].name : null;
    default:
      return null;
  }
}
