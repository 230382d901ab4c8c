import type { WidgetDimensions } from '../catalog';
import {
  createBox,
  createColumn,
  createRow,
  measureMaxWidth,
  measureWidth,
  SPACER,
  type Child,
} from '../layout/nodes';
import { createText } from '../layout/text';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode } from '../tree';
import { createChangeBadge, createValueText, type FigureOptions } from './change';
import { createChart } from './chart';
import { createRule, insertBetween, RULE_THICKNESS } from './rules';
import { getTickerLinkProps, type Ticker } from './ticker';

/** A narrower list puts each price under its symbol. */
const MIN_TABLE_WIDTH = 215;
const MIN_TABLE_ROW_HEIGHT = 24;
const MIN_COMPACT_ROW_HEIGHT = 29;
const MIN_NAMED_ROW_HEIGHT = 33;

/** A taller row puts its chart under its figures, at the full width. */
const MIN_TALL_ROW_HEIGHT = 66;
const MAX_TALL_FIGURES_HEIGHT = 46;
const TALL_ROW_BOTTOM_MARGIN = 6;

const MIN_TITLE_WIDTH = 66;
const MIN_NAME_WIDTH = 88;
const MIN_CHANGE_WIDTH = 40;
const MIN_SPARKLINE_WIDTH = 28;
const PREFERRED_ROW_COUNT = 8;

interface RowGeometry extends WidgetDimensions {
  readonly hasSparkline: boolean;
}

/** The number of whole rows that `area` holds. */
export function getRowCapacity({ width, height }: WidgetDimensions): number {
  const minRowHeight = width < MIN_TABLE_WIDTH ? MIN_COMPACT_ROW_HEIGHT : MIN_TABLE_ROW_HEIGHT;
  const denseCount = Math.min(4, Math.floor(height / minRowHeight));
  const namedCount = Math.min(
    PREFERRED_ROW_COUNT,
    Math.floor(height / (MIN_NAMED_ROW_HEIGHT + RULE_THICKNESS)),
  );
  return Math.max(denseCount, namedCount, Math.floor(height / 40));
}

/** Fills `area` with equal rows. */
export function createTickerList(
  style: StyleTokens,
  tickers: readonly Ticker[],
  area: WidgetDimensions,
): StackNode {
  return prepareTickerLists(style, tickers, area, tickers.length)(tickers);
}

/**
 * Sizes `rowCount` rows for all of `tickers`, so that lists side by side match. The returned
 * function draws some of them as one list, and leaves its remaining rows empty.
 */
export function prepareTickerLists(
  style: StyleTokens,
  tickers: readonly Ticker[],
  area: WidgetDimensions,
  rowCount: number,
): (listTickers: readonly Ticker[]) => StackNode {
  const rowHeight = Math.floor((area.height + RULE_THICKNESS) / rowCount - RULE_THICKNESS);
  const hasCharts = tickers.some(({ sparkline }) => sparkline?.points.length);
  const isTall = hasCharts && rowHeight >= MIN_TALL_ROW_HEIGHT;
  const figuresHeight = Math.min(MAX_TALL_FIGURES_HEIGHT, Math.floor(rowHeight * 0.56));
  const geometry = {
    width: area.width,
    height: isTall ? figuresHeight : rowHeight,
    hasSparkline: hasCharts && !isTall,
  };
  const prepareCells = area.width < MIN_TABLE_WIDTH ? prepareCompactCells : prepareTableCells;
  const cellStyle = isTall ? { ...style, hasColumnRules: false } : style;
  const createCells = prepareCells(cellStyle, tickers, geometry);

  const createListRow = (ticker: Ticker): StackNode => {
    const props = { grow: true, ...getTickerLinkProps(ticker) };
    if (!isTall) return { ...createCells(ticker), ...props };
    const height = rowHeight - figuresHeight - TALL_ROW_BOTTOM_MARGIN;
    const chart = createChart(style, ticker, { width: area.width, height });
    const margin = createBox({ height: TALL_ROW_BOTTOM_MARGIN });
    return createColumn([{ ...createCells(ticker), grow: true }, chart, margin], props);
  };
  return (listTickers) => {
    const emptyRows = Array.from({ length: rowCount - listTickers.length }, () => SPACER);
    const rows = [...listTickers.map(createListRow), ...emptyRows];
    return createColumn(insertBetween(rows, createRule(style)), { grow: true });
  };
}

/** Sizes the columns for all of `tickers`: symbol and name, sparkline, price, change. */
function prepareTableCells(
  style: StyleTokens,
  tickers: readonly Ticker[],
  { width, height, hasSparkline }: RowGeometry,
): (ticker: Ticker) => StackNode {
  const hasNames = height >= MIN_NAMED_ROW_HEIGHT && tickers.some(({ name }) => name);
  const size = height >= 36 ? 14 : 13;
  const columnGap = style.hasColumnRules ? 14 : 10;
  const figuresWidth =
    measureValueWidth(style, tickers, { size }) + measureChangeWidth(style, tickers, size - 1);
  const figureScale = Math.min(1, (width - MIN_TITLE_WIDTH - 2 * columnGap) / figuresWidth);
  const valueOptions = { size: size * figureScale, align: 'end' } as const;
  const changeSize = (size - 1) * figureScale;
  const valueWidth = measureValueWidth(style, tickers, valueOptions);
  const changeWidth = Math.max(
    MIN_CHANGE_WIDTH * figureScale,
    measureChangeWidth(style, tickers, changeSize),
  );
  const freeWidth = width - valueWidth - changeWidth - 2 * columnGap;

  const minTitleWidth = Math.max(
    measureTitleWidth(style, tickers, size),
    hasNames ? MIN_NAME_WIDTH : MIN_TITLE_WIDTH,
  );
  const sparklineWidth = Math.min(
    width * (hasNames ? 0.22 : 0.28),
    freeWidth - minTitleWidth - columnGap,
  );
  const showsSparkline = hasSparkline && sparklineWidth >= MIN_SPARKLINE_WIDTH;
  const maxWidth = freeWidth - (showsSparkline ? sparklineWidth + columnGap : 0);
  const sparklineArea = { width: sparklineWidth, height: Math.min(26, height * 0.62) };

  return (ticker) => {
    const title = createText(style, ticker.title, { role: 'symbol', size, maxWidth });
    const name =
      hasNames &&
      !!ticker.name &&
      createText(style, ticker.name, { role: 'caption', size: size - 3, maxWidth });
    const cells: Child[] = [
      createColumn([title, name], { grow: true }),
      showsSparkline && createChart(style, ticker, sparklineArea),
      createValueText(style, ticker, { ...valueOptions, width: valueWidth }),
      { ...createChangeBadge(style, ticker, changeSize), width: changeWidth },
    ];
    if (!style.hasColumnRules) return createRow(cells, { gap: columnGap });
    const rule = { ...createRule(style, 'width'), height };
    return createRow(insertBetween(cells, rule), { gap: (columnGap - RULE_THICKNESS) / 2 });
  };
}

/** Sizes the columns for all of `tickers`: symbol over price, sparkline, change. */
function prepareCompactCells(
  style: StyleTokens,
  tickers: readonly Ticker[],
  { width, height, hasSparkline }: RowGeometry,
): (ticker: Ticker) => StackNode {
  const size = height >= 32 && width >= 125 ? 12.5 : 11.5;
  const gap = 6;
  const valueOptions = { role: 'body', size: size - 1 } as const;
  const changeWidth = measureChangeWidth(style, tickers, size - 1);
  const freeWidth = width - changeWidth - gap;
  const textWidth = Math.max(
    measureTitleWidth(style, tickers, size),
    measureValueWidth(style, tickers, valueOptions),
  );
  const sparklineArea = { width: Math.min(64, freeWidth - textWidth - gap), height: height * 0.5 };
  const showsSparkline = hasSparkline && sparklineArea.width >= MIN_SPARKLINE_WIDTH;

  return (ticker) => {
    const badge = createChangeBadge(style, ticker, size - 1);
    // The badges share one width unless that would shrink a symbol or a price.
    const badgeWidth = textWidth <= freeWidth ? changeWidth : measureWidth(badge);
    const maxWidth = width - badgeWidth - gap;
    const title = createText(style, ticker.title, { role: 'symbol', size, maxWidth });
    const value = createValueText(style, ticker, { ...valueOptions, maxWidth });
    const cells = [
      createColumn([title, value], { grow: true }),
      showsSparkline && createChart(style, ticker, sparklineArea),
      { ...badge, width: badgeWidth },
    ];
    return createRow(cells, { gap });
  };
}

function measureTitleWidth(style: StyleTokens, tickers: readonly Ticker[], size: number): number {
  return measureMaxWidth(
    tickers.map(({ title }) => createText(style, title, { role: 'symbol', size })),
  );
}

function measureValueWidth(
  style: StyleTokens,
  tickers: readonly Ticker[],
  options: FigureOptions,
): number {
  return measureMaxWidth(tickers.map((ticker) => createValueText(style, ticker, options)));
}

function measureChangeWidth(style: StyleTokens, tickers: readonly Ticker[], size: number): number {
  return measureMaxWidth(tickers.map((ticker) => createChangeBadge(style, ticker, size)));
}
