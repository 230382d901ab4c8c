import { getBarsKey, getIndexSetSymbols, type ChartRange } from '../market';
import { WIDGET_CATALOG, type WidgetType } from './catalog';
import type { WidgetData, WidgetWatchlist } from './data';
import type { WidgetOptions } from './setup';
import {
  DEFAULT_INDEX_SET_ID,
  resolveIndexSetId,
  resolveSymbol,
  resolveWatchlist,
} from './sources';

/** The data to fetch for a set of widgets. Each list is free of duplicates. */
export interface WidgetNeeds {
  readonly symbols: string[];
  readonly bars: { readonly symbol: string; readonly range: ChartRange }[];
  readonly newsSymbols: string[];
  readonly marketNews: boolean;
  readonly marketStatus: boolean;
  readonly marketDigest: boolean;
  readonly portfolio: boolean;
  readonly portfolioDigest: boolean;
}

/** Covers every size, since a widget can be resized without the app running. */
export function getWidgetNeeds(
  widgets: readonly WidgetOptions[],
  { watchlists }: Pick<WidgetData, 'watchlists'>,
): WidgetNeeds {
  const hasType = (type: WidgetType): boolean => widgets.some((widget) => widget.type === type);
  const charts = widgets
    .filter(({ type }) => type === 'singleStock')
    .map(({ sourceRef, chartRange }) => ({
      symbol: resolveSymbol(sourceRef, watchlists),
      range: chartRange,
    }));
  // A quote carries its own 1D sparkline.
  const barsByKey = new Map(
    charts
      .filter(({ range }) => range !== '1D')
      .map((chart) => [getBarsKey(chart.symbol, chart.range), chart]),
  );
  return {
    symbols: [...new Set(widgets.flatMap((widget) => listQuotedSymbols(widget, watchlists)))],
    bars: [...barsByKey.values()],
    newsSymbols: [...new Set(charts.map(({ symbol }) => symbol))],
    marketNews: hasType('marketNews'),
    marketStatus: hasType('marketStatus'),
    marketDigest: hasType('digest'),
    portfolio: widgets.some(({ type }) => WIDGET_CATALOG[type].requiredFeature === 'portfolio'),
    portfolioDigest: hasType('digest'),
  };
}

function listQuotedSymbols(
  { type, sourceRef }: WidgetOptions,
  watchlists: readonly WidgetWatchlist[],
): readonly string[] {
  const defaultSymbols = getIndexSetSymbols(DEFAULT_INDEX_SET_ID);
  switch (WIDGET_CATALOG[type].sourceKind) {
    case 'symbol':
      return [resolveSymbol(sourceRef, watchlists)];
    case 'watchlist':
      return resolveWatchlist(sourceRef, watchlists)?.symbols ?? (sourceRef ? [] : defaultSymbols);
    case 'indexSet':
      return getIndexSetSymbols(resolveIndexSetId(sourceRef));
    default:
      return type === 'marketStatus' ? defaultSymbols : [];
  }
}
