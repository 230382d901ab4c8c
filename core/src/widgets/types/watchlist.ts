import { splitIntoChunks } from '../../arrays';
import { WIDGET_CATALOG, type WidgetSize } from '../catalog';
import type { WidgetData } from '../data';
import type { LayoutContext, WidgetContent } from '../layout/context';
import { createColumn, SPACER, type Child } from '../layout/nodes';
import { createText } from '../layout/text';
import { buildLink, LINKS } from '../links';
import { createChangeText, createValueText } from '../parts/change';
import { createRuledColumns, getRuledColumnWidth } from '../parts/grid';
import { createNotice } from '../parts/notice';
import { createRule, insertBetween } from '../parts/rules';
import {
  describeTicker,
  getIndexTickers,
  getLatestAsOf,
  getQuoteTicker,
  getTickerLinkProps,
  labelOutdatedTickers,
  type Ticker,
} from '../parts/ticker';
import { createTickerList, getRowCapacity, prepareTickerLists } from '../parts/tickerList';
import type { WidgetSortOrder } from '../setup';
import { DEFAULT_INDEX_SET_ID, resolveWatchlist } from '../sources';

/** Fewer symbols look better in one column. */
const MIN_SPLIT_COUNTS: Record<WidgetSize, number> = { small: 3, medium: 2, large: 4 };

const TILE_MARGIN = 5;
const TILE_LINE_COUNT = 3;
const MIN_TILE_HEIGHT = 42;
const PREFERRED_TILE_HEIGHT = 50;

export function layOutWatchlist(context: LayoutContext): WidgetContent {
  const { style, area } = context;
  return layOutList(context, getRowCapacity(area), (tickers) => [
    createTickerList(style, tickers, area),
  ]);
}

export function layOutSplitWatchlist(context: LayoutContext): WidgetContent {
  const { style, size, area } = context;
  if (size === 'small') {
    if (area.height < 2 * MIN_TILE_HEIGHT) return layOutWatchlist(context);
    const rowCount = Math.max(2, Math.floor(area.height / PREFERRED_TILE_HEIGHT));
    return layOutList(context, 2 * rowCount, (tickers) => createTiles(context, tickers));
  }

  const columnArea = { width: getRuledColumnWidth(area.width, 2), height: area.height };
  return layOutList(context, 2 * getRowCapacity(columnArea), (tickers) => {
    if (tickers.length < MIN_SPLIT_COUNTS[size]) return [createTickerList(style, tickers, area)];
    const rowCount = Math.ceil(tickers.length / 2);
    const createList = prepareTickerLists(style, tickers, columnArea, rowCount);
    const columns = splitIntoChunks(tickers, rowCount).map(createList);
    return [createRuledColumns(style, columns)];
  });
}

function layOutList(
  context: LayoutContext,
  capacity: number,
  createBody: (tickers: readonly Ticker[]) => Child[],
): WidgetContent {
  const { options, data, time } = context;
  const watchlist = resolveWatchlist(options.sourceRef, data.watchlists);
  const createContent = (tickers: readonly Ticker[]): Omit<WidgetContent, 'title' | 'link'> => ({
    summary: tickers.map(describeTicker),
    asOf: getLatestAsOf(tickers),
    body: createBody(labelOutdatedTickers(tickers, time)),
  });

  if (!watchlist && options.sourceRef === null) {
    const tickers = getIndexTickers(context, DEFAULT_INDEX_SET_ID, capacity);
    return { title: 'Markets', link: LINKS.watchlists, ...createContent(tickers) };
  }
  if (!watchlist) {
    const notice = createNotice(context, 'Choose a list', 'This widget’s list was deleted');
    return { title: WIDGET_CATALOG.watchlist.title, link: LINKS.widgets, ...notice };
  }

  const heading = { title: watchlist.name, link: buildLink('watchlist', watchlist.id) };
  if (watchlist.symbols.length === 0) {
    return { ...heading, ...createNotice(context, 'Add a symbol', 'This list is empty') };
  }
  const symbols = sortSymbols(watchlist.symbols, options.sortOrder, data.quotes);
  const tickers = symbols.slice(0, capacity).map((symbol) => getQuoteTicker(context, symbol));
  const hiddenCount = symbols.length - tickers.length;
  return {
    ...heading,
    badge: hiddenCount > 0 ? `+${hiddenCount}` : undefined,
    ...createContent(tickers),
  };
}

/** Symbols without a change come last in both orders by change. */
function sortSymbols(
  symbols: readonly string[],
  order: WidgetSortOrder,
  quotes: WidgetData['quotes'],
): readonly string[] {
  if (order === 'list') return symbols;
  if (order === 'symbol') return [...symbols].sort();
  const getRank = (symbol: string): number => {
    const changePct = quotes[symbol]?.changePct;
    if (!changePct) return Number.MAX_SAFE_INTEGER;
    return order === 'gainers' ? -Number(changePct) : Number(changePct);
  };
  return [...symbols].sort((a, b) => getRank(a) - getRank(b));
}

/** Two columns of symbol, price and change, for a widget too narrow for two lists. */
function createTiles({ style, area }: LayoutContext, tickers: readonly Ticker[]): Child[] {
  if (tickers.length < MIN_SPLIT_COUNTS.small) return [createTickerList(style, tickers, area)];

  const tileHeight = area.height / Math.ceil(tickers.length / 2);
  const size = Math.min(12, Math.floor((tileHeight - 4) / TILE_LINE_COUNT) / 1.2);
  const maxWidth = getRuledColumnWidth(area.width, 2, TILE_MARGIN);
  const tiles = tickers.map((ticker) =>
    createColumn(
      [
        SPACER,
        createText(style, ticker.title, { role: 'symbol', size, maxWidth }),
        createValueText(style, ticker, { role: 'body', size, maxWidth }),
        createChangeText(style, ticker, { size: size - 0.5, maxWidth }),
        SPACER,
      ],
      getTickerLinkProps(ticker),
    ),
  );
  const rows = splitIntoChunks(tiles, 2).map(([left = SPACER, right = SPACER]) =>
    createRuledColumns(style, [left, right], TILE_MARGIN),
  );
  return insertBetween(rows, createRule(style));
}
