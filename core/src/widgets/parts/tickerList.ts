import type { WidgetDimensions } from '../catalog';
import { createBox, createColumn, createRow, measureMaxWidth, type Child } from '../layout/nodes';
import { createText } from '../layout/text';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode } from '../tree';
import { createChangeBadge, createValueText } from './change';
import { createChart } from './chart';
import { createRule, insertBetween, RULE_THICKNESS } from './rules';
import { getTickerLinkProps, type Ticker } from './ticker';

/** A narrower list puts each price under its symbol. */
const MIN_TABLE_WIDTH = 215;
const MIN_TABLE_ROW_HEIGHT = 24;
const MIN_COMPACT_ROW_HEIGHT = 29;
const MIN_NAMED_ROW_HEIGHT = 33;

/** A taller row puts its chart under its figures, at the full width. */
const MIN_TALL_ROW_HEIGHT = 68;
const TALL_ROW_FIGURES_HEIGHT = 40;
const TALL_ROW_BOTTOM_MARGIN = 6;

const MIN_SPARKLINE_WIDTH = 26;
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

/** Fills `area` with `rowCount` equal rows. Rows beyond the last ticker stay empty. */
export function createTickerList(
  style: StyleTokens,
  tickers: readonly Ticker[],
  area: WidgetDimensions,
  rowCount = tickers.length,
): StackNode {
  const rowHeight = Math.floor((area.height + RULE_THICKNESS) / rowCount - RULE_THICKNESS);
  const hasCharts = tickers.some(({ sparkline }) => sparkline?.points.length);
  const isTall = hasCharts && rowHeight >= MIN_TALL_ROW_HEIGHT;
  const geometry = {
    width: area.width,
    height: isTall ? TALL_ROW_FIGURES_HEIGHT : rowHeight,
    hasSparkline: hasCharts && !isTall,
  };
  const prepareCells = area.width < MIN_TABLE_WIDTH ? prepareCompactCells : prepareTableCells;
  const createCells = prepareCells(style, tickers, geometry);

  const rows = tickers.map((ticker) => {
    const props = { grow: true, ...getTickerLinkProps(ticker) };
    if (!isTall) return { ...createCells(ticker), ...props };
    const height = rowHeight - TALL_ROW_FIGURES_HEIGHT - TALL_ROW_BOTTOM_MARGIN;
    const chart = createChart(style, ticker, { width: area.width, height });
    const margin = createBox({ height: TALL_ROW_BOTTOM_MARGIN });
    return createColumn([{ ...createCells(ticker), grow: true }, chart, margin], props);
  });
  const emptyRows = Array.from({ length: rowCount - rows.length }, () => createBox({ grow: true }));
  return createColumn(insertBetween([...rows, ...emptyRows], createRule(style)), { grow: true });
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
  const valueWidth = measureMaxWidth(
    tickers.map((ticker) => createValueText(style, ticker, { size })),
  );
  const changeWidth = measureChangeWidth(style, tickers, size - 1);
  const freeWidth = width - valueWidth - changeWidth - 2 * columnGap;

  const minTitleWidth = Math.max(measureTitleWidth(style, tickers, size), hasNames ? 96 : 56);
  const sparklineWidth = Math.min(hasNames ? 64 : 96, freeWidth - minTitleWidth - columnGap);
  const showsSparkline = hasSparkline && sparklineWidth >= MIN_SPARKLINE_WIDTH;
  const maxWidth = freeWidth - (showsSparkline ? sparklineWidth + columnGap : 0);
  const sparklineArea = { width: sparklineWidth, height: Math.min(26, height * 0.68) };

  return (ticker) => {
    const title = createText(style, ticker.title, { role: 'symbol', size, maxWidth });
    const name =
      hasNames &&
      !!ticker.name &&
      createText(style, ticker.name, { role: 'caption', size: size - 3, maxWidth });
    const cells: Child[] = [
      createColumn([title, name], { grow: true }),
      showsSparkline && createChart(style, ticker, sparklineArea),
      createValueText(style, ticker, { size, width: valueWidth, align: 'end' }),
      { ...createChangeBadge(style, ticker, size - 1), width: changeWidth },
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
  const size = height >= 32 ? 12.5 : 11.5;
  const gap = 5;
  const changeWidth = measureChangeWidth(style, tickers, size - 1);
  const freeWidth = width - changeWidth - gap;
  const textWidth = Math.max(
    measureTitleWidth(style, tickers, size),
    measureMaxWidth(tickers.map((ticker) => createValueText(style, ticker, { size: size - 1 }))),
  );
  const sparklineArea = { width: Math.min(64, freeWidth - textWidth - gap), height: height * 0.5 };
  const showsSparkline = hasSparkline && sparklineArea.width >= MIN_SPARKLINE_WIDTH;

  return (ticker) => {
    const title = createText(style, ticker.title, { role: 'symbol', size, maxWidth: freeWidth });
    const value = createValueText(style, ticker, { size: size - 1, maxWidth: freeWidth });
    const cells = [
      createColumn([title, value], { grow: true }),
      showsSparkline && createChart(style, ticker, sparklineArea),
      { ...createChangeBadge(style, ticker, size - 1), width: changeWidth },
    ];
    return createRow(cells, { gap });
  };
}

function measureTitleWidth(style: StyleTokens, tickers: readonly Ticker[], size: number): number {
  return measureMaxWidth(
    tickers.map(({ title }) => createText(style, title, { role: 'symbol', size })),
  );
}

function measureChangeWidth(style: StyleTokens, tickers: readonly Ticker[], size: number): number {
  return measureMaxWidth(tickers.map((ticker) => createChangeBadge(style, ticker, size)));
}
